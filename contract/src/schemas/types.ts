import type { z } from "zod";
import type * as schemas from "./index";

export interface Paging {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Credentials = z.output<typeof schemas.credentialsSchema>;
export type CodeEntry = z.output<typeof schemas.codeEntrySchema>;
export type FirstPassword = z.output<typeof schemas.firstPasswordSchema>;
export type PasswordChange = z.output<typeof schemas.passwordChangeSchema>;
export type Account = z.output<typeof schemas.accountSchema>;
export type DeletionRequest = z.output<typeof schemas.deletionRequestSchema>;

export type Dashboard = z.output<typeof schemas.dashboardSchema>;
export type ActivityEvent = z.output<typeof schemas.activitySchema>;

export type Batch = z.output<typeof schemas.batchSchema>;
export type BatchFilter = z.output<typeof schemas.batchFilterSchema>;
export type ProductTotals = z.output<typeof schemas.productTotalsSchema>;
export type ProductFilter = Pick<BatchFilter, "search" | "stock">;
export type ProposalQuery = z.output<typeof schemas.proposalQuerySchema>;
export type Proposal = z.output<typeof schemas.proposalSchema>;
export type Movement = z.output<typeof schemas.movementSchema>;

export type ShipmentRequest = z.output<typeof schemas.shipmentRequestSchema>;
export type RequestFilter = z.output<typeof schemas.requestFilterSchema>;
export type NewRequest = z.output<typeof schemas.newRequestSchema>;
export type NewGroup = z.output<typeof schemas.newGroupSchema>;
export type Buyer = z.output<typeof schemas.buyerSchema>;

export type Invoice = z.output<typeof schemas.invoiceSchema>;
export type InvoiceFilter = Pick<z.output<typeof schemas.invoiceQuerySchema>, "paid">;
export type InvoicePage = z.output<typeof schemas.invoicePageSchema>;
export type Period = z.output<typeof schemas.periodSchema>;
export type StatementFilter = Period & { productId?: string };
export type Balance = z.output<typeof schemas.balanceSchema>;
export type ProductBalance = z.output<typeof schemas.productBalanceSchema>;
export type BatchBalance = z.output<typeof schemas.batchBalanceSchema>;
export type StatementSummary = z.output<typeof schemas.statementSummarySchema>;
export type Charts = z.output<typeof schemas.chartsSchema>;
