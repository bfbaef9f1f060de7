import type { Batch, BatchBalance, ShipmentRequest } from "@lotbay/contract";
import type { OperatorRequest } from "@lotbay/contract/warehouse";
import type { ExportColumn } from "../../sheets/write/document";

type Columns<Row> = (ExportColumn & { key: keyof Row })[];

const PRODUCT: Columns<Pick<Batch, "sku" | "productName">> = [
  { header: "Product", key: "productName", width: 30 },
  { header: "SKU", key: "sku", width: 16 },
];
const GOODS = [...PRODUCT, { header: "Lot", key: "lotNumber", width: 14 } as const];

export const BATCH_COLUMNS: Columns<Batch> = [
  ...GOODS,
  { header: "Company", key: "company", width: 20 },
  { header: "Inward date", key: "inwardDate", kind: "day", width: 11 },
  { header: "Expiry date", key: "expiryDate", kind: "day", width: 11 },
  { header: "Available", key: "availableCartons", kind: "number", width: 10 },
  { header: "Reserved", key: "reservedCartons", kind: "number", width: 10 },
  { header: "Dispatched", key: "dispatchedCartons", kind: "number", width: 11 },
  { header: "Total", key: "totalCartons", kind: "number", width: 10 },
  { header: "Shortfall", key: "shortfallCartons", kind: "number", width: 10 },
];

const ORDER: Columns<ShipmentRequest> = [
  { header: "Dispatch ID", key: "dispatchId", width: 12 },
  { header: "Group", key: "groupId", width: 12 },
  { header: "Status", key: "status", width: 10 },
  ...GOODS,
  { header: "Requested cartons", key: "quantity", kind: "number", width: 17 },
  { header: "Requested at", key: "createdAt", kind: "time", width: 16 },
  { header: "Expected", key: "requestedDispatchDate", kind: "day", width: 11 },
  { header: "Buyer", key: "buyerName", width: 22 },
  { header: "Delivery address", key: "deliveryAddress", width: 36 },
  { header: "Reference", key: "referenceNo", width: 14 },
  { header: "Instructions", key: "instructions", width: 30 },
];

const OUTCOME: Columns<ShipmentRequest> = [
  { header: "Dispatched cartons", key: "dispatchedQuantity", kind: "number", width: 18 },
  { header: "Dispatched at", key: "dispatchedAt", kind: "time", width: 16 },
  { header: "Destination", key: "destination", width: 30 },
  { header: "Transport", key: "transport", width: 22 },
  { header: "Reason", key: "reason", width: 30 },
];

export const REQUEST_COLUMNS: Columns<ShipmentRequest> = [
  ...ORDER,
  { header: "Raised by", key: "raisedBy", width: 26 },
  { header: "Approved at", key: "approvedAt", kind: "time", width: 16 },
  ...OUTCOME,
];

/** The columns from "Outcome" on are left for the operator, and `import decisions` reads them back. */
export const WORKSHEET_COLUMNS: Columns<OperatorRequest & { outcome: never }> = [
  { header: "Customer", key: "customerCode", width: 12 },
  ...ORDER,
  { header: "Outcome", key: "outcome", width: 12 },
  ...OUTCOME,
];

const BALANCE: Columns<BatchBalance> = [
  { header: "Opening", key: "opening", kind: "number", width: 12 },
  { header: "Received", key: "received", kind: "number", width: 12 },
  { header: "Dispatched", key: "dispatched", kind: "number", width: 13 },
  { header: "Adjusted", key: "adjusted", kind: "number", width: 11 },
  { header: "Closing", key: "closing", kind: "number", width: 12 },
];

export const PRODUCT_BALANCE_COLUMNS = [...PRODUCT, ...BALANCE];
export const BATCH_BALANCE_COLUMNS = [...GOODS, ...BALANCE];
