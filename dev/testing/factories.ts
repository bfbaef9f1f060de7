import { addDays, found, type Batch, type Page, type ShipmentRequest } from "@lotbay/contract";
import type { ReportRow } from "@lotbay/contract/warehouse";
import { TEST_PASSWORD } from "../sample/people";
import { succeeded, type CallOptions, type Company, type Reply, type Stage } from "../stage";

/** A signed-in user of a new customer, with short ways to do what tests do most. */
export interface TestCustomer extends Company {
  token: string;
  /** Reads a route that must succeed. */
  get<Body>(path: string, query?: CallOptions["query"]): Promise<Body>;
  post<Body>(path: string, body?: unknown, idempotencyKey?: string): Promise<Reply<Body>>;
  /** Reports one batch, 100 cartons of rice unless told otherwise, and returns it. */
  addBatch(row?: Partial<ReportRow>): Promise<Batch>;
  /** A request's delivery details, for tomorrow. */
  delivery(details?: object): object;
  request(batch: Pick<Batch, "id">, quantity: number, details?: object): Promise<ShipmentRequest>;
  /** Requests and approves. */
  approved(batch: Pick<Batch, "id">, quantity: number, details?: object): Promise<ShipmentRequest>;
}

let serial = 0;

export async function addCustomer(
  stage: Stage,
  overrides: Partial<Company> = {}
): Promise<TestCustomer> {
  const number = ++serial;
  const company = {
    code: `C${number}`,
    companyName: "Harbour Foods",
    email: `clerk${number}@harbour.example`,
    password: TEST_PASSWORD,
    ...overrides,
  };
  const customer: TestCustomer = {
    ...company,
    token: await stage.addCompany(company),
    get: async <Body>(path: string, query?: CallOptions["query"]) =>
      succeeded(await stage.call<Body>("GET", path, { token: customer.token, query })),
    post: (path, body, idempotencyKey) =>
      stage.call("POST", path, { token: customer.token, body, idempotencyKey }),
    async addBatch(given = {}) {
      const figures = given.onHandCartons === undefined ? { totalCartons: 100 } : {};
      const row = {
        productName: "Basmati Rice 5 kg",
        lotNumber: `BR-${++serial}`,
        ...figures,
        ...given,
      };
      await stage.reportStock(company.code, [row]);
      const search = `${row.lotNumber} ${row.productName}`.slice(0, 100);
      const { items } = await customer.get<Page<Batch>>("/batches", { search, limit: 100 });
      return found(
        items.find((one) => one.productName === row.productName && one.lotNumber === row.lotNumber)
      );
    },
    delivery: (details) => ({
      requestedDispatchDate: addDays(stage.now().toISOString().slice(0, 10), 1),
      deliveryAddress: "18 Mill Road, Riverside",
      ...details,
    }),
    request: async (batch, quantity, details) =>
      succeeded(
        await customer.post<ShipmentRequest>(
          "/requests",
          customer.delivery({ batchId: batch.id, quantity, ...details })
        )
      ),
    async approved(batch, quantity, details) {
      const request = await customer.request(batch, quantity, details);
      await stage.act(request.dispatchId, "approve");
      return request;
    },
  };
  return customer;
}

export function advance(stage: Stage, seconds: number): void {
  stage.setTime(new Date(stage.now().getTime() + seconds * 1_000));
}
