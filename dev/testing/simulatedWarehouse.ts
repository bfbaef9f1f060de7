import { found, type Batch, type Problem, type ReportedFigures } from "@lotbay/contract";
import fc from "fast-check";
import { succeeded, type Reply } from "../stage";
import type { Desk } from "./desk";
import type { TestStage } from "./testStage";

const HOUR_MS = 3_600_000;
const FIRST_COUNT = 100;

const happening = fc.record({
  kind: fc.constantFrom(
    "dispatch",
    "receipt",
    "phone order",
    "recount",
    "return",
    "on hand",
    "totals"
  ),
  cartons: fc.integer({ min: 1, max: 60 }),
  hoursLater: fc.integer({ min: 0, max: 12 }),
});
type Happening = typeof happening extends fc.Arbitrary<infer Value> ? Value : never;

type Message = { hour: number } & ({ quantity: number } | { figures: ReportedFigures });

/** What a warehouse tells Lotbay of one lot, in the order of its own books. It ends with a report. */
export interface LotStory {
  messages: Message[];
  onHandAtEnd: number;
}

function keepBooks(happenings: Happening[]): LotStory {
  const messages: Message[] = [];
  let [total, gone, requestable, hour] = [FIRST_COUNT, 0, FIRST_COUNT, 1];

  for (const { kind, cartons, hoursLater } of happenings) {
    hour += hoursLater;
    const leaving = Math.min(cartons, total - gone);
    const quantity = Math.min(Math.ceil(leaving / 2), requestable);
    if (kind === "receipt") total += cartons;
    if (kind === "phone order") gone += leaving;
    if (kind === "recount") total -= leaving;
    if (kind === "return") gone -= Math.min(cartons, gone);
    if (kind === "dispatch" && quantity > 0) {
      gone += quantity;
      requestable -= quantity;
      messages.push({ hour, quantity });
    }
    // What follows a report is later than it, though a dispatch before it may share its instant.
    if (kind === "on hand")
      messages.push({ hour: hour++, figures: { onHandCartons: total - gone } });
    if (kind === "totals") {
      messages.push({ hour: hour++, figures: { totalCartons: total, dispatchedCartons: gone } });
    }
  }
  messages.push({ hour, figures: { onHandCartons: total - gone } });
  return { messages, onHandAtEnd: total - gone };
}

/** Each lasts under two weeks, so that a sign-in outlives it. */
export const lotStories: fc.Arbitrary<LotStory> = fc
  .array(happening, { minLength: 6, maxLength: 20 })
  .map(keepBooks);

/**
 * Starts a lot now, moves the clock to the story's end, and sends the story. Reports go in order.
 * A dispatch is sent once for each of its lags: that many messages late or, if negative, early.
 */
export async function playStory(
  stage: TestStage,
  desk: Desk,
  { messages }: LotStory,
  nextLags: () => number[] = () => [0],
  lot = { productName: "Rice", lotNumber: "L1" }
): Promise<void> {
  const start = stage.now().getTime();
  const timeAt = (hour: number): string => new Date(start + hour * HOUR_MS).toISOString();
  await desk.report(timeAt(0), { ...lot, onHandCartons: FIRST_COUNT });
  const [batch] = await desk.all<Batch>("/batches", { search: lot.lotNumber });

  const calls: { turn: number; send(): Promise<Reply> }[] = [];
  for (const [turn, message] of messages.entries()) {
    const time = timeAt(message.hour);
    if ("figures" in message) {
      calls.push({ turn, send: () => desk.tryReport(time, { ...lot, ...message.figures }) });
    } else {
      const body = { quantity: message.quantity, dispatchedAt: time };
      const request = await desk.approved(found(batch), body.quantity);
      const send = (): Promise<Reply> => desk.decide(request, "dispatch", body);
      for (const lag of nextLags()) calls.push({ turn: turn + lag, send });
    }
  }

  stage.setTime(new Date(timeAt(found(messages.at(-1)).hour)));
  const heldOver = [];
  for (const { send } of calls.sort((one, other) => one.turn - other.turn)) {
    const reply = await send();
    if ((reply.body as Partial<Problem>).code === "not_enough_stock") heldOver.push(send);
    else succeeded(reply);
  }
  // These drew on a receipt that had not been reported yet.
  for (const send of heldOver) succeeded(await send());
}
