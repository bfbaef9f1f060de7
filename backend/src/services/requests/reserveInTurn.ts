import { isUniqueViolation } from "../../db/errors";
import type { Parts } from "../../parts";
import { reserve, type Order, type Reservation } from "./reserve";

interface Waiting extends Order {
  resolve(reservation: Reservation): void;
  reject(error: unknown): void;
}

const MOST_ORDERS_AT_ONCE = 50;

/** For each server, the queue of each customer that has a reservation under way. */
const queuesByServer = new WeakMap<Parts, Map<string, Waiting[]>>();

async function serve(parts: Parts, customerId: string, orders: Waiting[]): Promise<void> {
  const isAlone = orders.length === 1;
  try {
    const reservations = await reserve(parts, customerId, orders);
    if (isAlone || reservations[0]?.requests) {
      return reservations.forEach((reservation, index) => orders[index]?.resolve(reservation));
    }
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    if (isAlone) return orders[0]?.reject(error);
  }
  // One of them is short or a repeat, and nothing was written. It must not fail the others.
  for (const order of orders) await serve(parts, customerId, [order]);
}

async function drain(
  parts: Parts,
  customerId: string,
  queues: Map<string, Waiting[]>,
  queue: Waiting[]
): Promise<void> {
  queues.set(customerId, queue);
  while (queue.length > 0) {
    const orders = queue.splice(0, MOST_ORDERS_AT_ONCE);
    await serve(parts, customerId, orders).catch((error: unknown) => {
      // Those behind would only wait out the same time-out again.
      for (const order of [...orders, ...queue.splice(0)]) order.reject(error);
    });
  }
  queues.delete(customerId);
}

/**
 * A customer's reservations take turns in the database anyway, since all change its totals. Waiting
 * here instead frees connections, and lets the orders that gather meanwhile go in one statement.
 * It is for speed alone: the statement's own locks are what keep several servers from overselling.
 */
export function reserveInTurn(
  parts: Parts,
  customerId: string,
  order: Order
): Promise<Reservation> {
  const queues = queuesByServer.get(parts) ?? new Map<string, Waiting[]>();
  queuesByServer.set(parts, queues);
  return new Promise((resolve, reject) => {
    const waiting = { ...order, resolve, reject };
    const queue = queues.get(customerId);
    if (queue) queue.push(waiting);
    else void drain(parts, customerId, queues, [waiting]);
  });
}
