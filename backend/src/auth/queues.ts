import limitConcurrency, { type LimitFunction } from "p-limit";

type Queue = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** A queue for each key, which runs `atOnce` tasks at a time and is forgotten when empty. */
export function queuesByKey(atOnce: number): Queue {
  const queues = new Map<string, { run: LimitFunction; size: number }>();
  return async (key, task) => {
    const queue = queues.get(key) ?? { run: limitConcurrency(atOnce), size: 0 };
    queues.set(key, queue);
    queue.size++;
    try {
      return await queue.run(task);
    } finally {
      if (--queue.size === 0) queues.delete(key);
    }
  };
}
