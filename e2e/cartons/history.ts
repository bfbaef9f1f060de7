import type {
  MailPreference,
  ReportedFigures,
  RequestLine,
  RequestStatus,
  ShipmentRequest,
} from "@lotbay/contract";
import type { FeedEvent } from "@lotbay/contract/warehouse";
import { succeeded } from "../../dev/stage";
import { addCustomer } from "../../dev/testing/factories";
import type { TestStage } from "../../dev/testing/testStage";

/** Few enough that clients are forever competing for the last ones. */
export const SHELF_CARTONS = 60;

export interface Lot {
  id: string;
  productName: string;
  lotNumber: string;
  /** Its reports only ever add cartons, so any shortfall was oversold. */
  onlyGrows: boolean;
  reports: (ReportedFigures & { at: number })[];
  dispatchedSeen: number;
  shortfallSeen: number;
}

export interface Tenant {
  code: string;
  token: string;
  email: string;
  mailPreference: MailPreference;
  lots: Lot[];
  isReporting: boolean;
}

export interface Order {
  lines: RequestLine[];
  /** Set when the server confirmed it. */
  dispatchIds?: string[];
  wasRetried: boolean;
}

export interface MoveTried {
  dispatchId: string;
  result: Partial<ShipmentRequest> & { status: RequestStatus };
  /** Otherwise it was refused on a retry, and may or may not have been made. */
  isConfirmed: boolean;
}

/** What the clients sent and were told. The database is held against it at the end. */
export interface History {
  tenants: Tenant[];
  /** By reference, which is unique to each order. */
  orders: Map<string, Order>;
  moves: MoveTried[];
  /** What the clients believe to be open, by dispatch ID. */
  open: Map<string, ShipmentRequest>;
  feed: FeedEvent[];
}

const TENANTS = [
  { mailPreference: "all", onlyGrows: false },
  { mailPreference: "important", onlyGrows: true },
  { mailPreference: "none", onlyGrows: false },
  { mailPreference: "none", onlyGrows: true },
] as const;

export async function openHistory(stage: TestStage): Promise<History> {
  const tenants: Tenant[] = [];
  for (const { mailPreference, onlyGrows } of TENANTS) {
    const { code, token, email, addBatch } = await addCustomer(stage);
    succeeded(await stage.call("PATCH", "/me", { token, body: { mailPreference } }));
    const lots: Lot[] = [];
    while (lots.length < 3) {
      const { id, productName, lotNumber } = await addBatch({ totalCartons: SHELF_CARTONS });
      const reports = [{ at: 0, totalCartons: SHELF_CARTONS }];
      lots.push({
        id,
        productName,
        lotNumber,
        onlyGrows,
        reports,
        dispatchedSeen: 0,
        shortfallSeen: 0,
      });
    }
    tenants.push({ code, token, email, mailPreference, lots, isReporting: false });
  }
  return { tenants, orders: new Map(), moves: [], open: new Map(), feed: [] };
}
