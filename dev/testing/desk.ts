import { found, type Batch, type Movement, type Page } from "@lotbay/contract";
import type {
  OperatorRequest,
  ReportOutcome,
  ReportRow,
  Withdrawal,
} from "@lotbay/contract/warehouse";
import { readAllPages } from "../../backend/src/services/lists/paging";
import { succeeded, type CallOptions, type Reply } from "../stage";
import { addCustomer, type TestCustomer } from "./factories";
import type { TestStage } from "./testStage";

/** A new customer, with the warehouse's side of it too. A row is of Rice, lot L1, unless it says otherwise. */
export interface Desk extends TestCustomer {
  tryReport(asOf: string, ...rows: Partial<ReportRow>[]): Promise<Reply<ReportOutcome>>;
  report(asOf: string, ...rows: Partial<ReportRow>[]): Promise<ReportOutcome>;
  withdraw(report: { id: string }): Promise<Withdrawal>;
  decide(
    request: { dispatchId: string },
    action: string,
    body?: object
  ): Promise<Reply<OperatorRequest>>;
  /** Follows a list to its end. */
  all<Item>(path: string, query?: CallOptions["query"]): Promise<Item[]>;
  /** The first batch in the list. */
  batch(): Promise<Batch>;
  /** Those of the first batch, oldest first, as kind, cartons and balance. */
  movements(): Promise<[string, number, number][]>;
}

/** An instant on the day when each desk opens, from its time in UTC. The warehouse's clocks are an hour ahead. */
export const at = (time: string): string => new Date(`2026-07-15T${time}Z`).toISOString();

/** Also sets the stage's clock, to 08:00 on that day unless told otherwise. */
export async function openDesk(stage: TestStage, now = at("08:00")): Promise<Desk> {
  stage.setTime(new Date(now));
  const customer = await addCustomer(stage);
  const reports = `/customers/${customer.code}/stock-reports`;
  const desk: Desk = {
    ...customer,
    tryReport(asOf, ...rows) {
      const batches = rows.map((row) => ({ productName: "Rice", lotNumber: "L1", ...row }));
      return stage.operator("POST", reports, { body: { asOf, batches } });
    },
    report: async (asOf, ...rows) => succeeded(await desk.tryReport(asOf, ...rows)),
    withdraw: async ({ id }) =>
      succeeded(await stage.operator<Withdrawal>("DELETE", `${reports}/${id}`)),
    decide: ({ dispatchId }, action, body) =>
      stage.operator("POST", `/requests/${dispatchId}/${action}`, { body }),
    all: <Item>(path: string, query?: CallOptions["query"]) =>
      readAllPages((paging) => customer.get<Page<Item>>(path, { ...paging, ...query })),
    batch: async () => found((await desk.all<Batch>("/batches"))[0]),
    async movements() {
      const newestFirst = await desk.all<Movement>(`/batches/${(await desk.batch()).id}/movements`);
      return newestFirst.reverse().map(({ kind, cartons, balance }) => [kind, cartons, balance]);
    },
  };
  return desk;
}
