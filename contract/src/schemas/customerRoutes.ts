import { z } from "zod";
import type { FileFormat } from "../files";
import * as accounts from "./accounts";
import { pageOf, pagingFields } from "./fields";
import * as inventory from "./inventory";
import * as requests from "./requests";
import type { RouteTable } from "./route";
import * as statement from "./statement";

const accountRoutes = {
  startSignIn: {
    method: "post",
    path: "/auth/login",
    summary: "Check a password and mail a one-time code",
    open: true,
    body: accounts.credentialsSchema,
    answer: accounts.challengeSchema,
    refusals: ["wrong_credentials", "account_locked", "mail_unavailable"],
  },
  enterCode: {
    method: "post",
    path: "/auth/otp",
    summary: "Trade the mailed code for a token",
    open: true,
    body: accounts.codeEntrySchema,
    answer: z.object({ token: z.string() }),
    refusals: ["wrong_code", "code_expired", "challenge_ended"],
  },
  resendCode: {
    method: "post",
    path: "/auth/otp/resend",
    summary: "Mail a new code in place of the last",
    open: true,
    body: accounts.challengeSchema,
    answer: z.object({ resendsLeft: z.int() }),
    refusals: ["resend_too_soon", "resends_used_up", "challenge_ended", "mail_unavailable"],
  },
  signOut: { method: "post", path: "/auth/logout", summary: "End this sign-in", status: 204 },
  signOutEverywhere: {
    method: "post",
    path: "/auth/logout-all",
    summary: "End all of the user's sign-ins",
    status: 204,
  },
  setPassword: {
    method: "post",
    path: "/auth/password/set",
    summary: "Set a password with an invitation's token",
    open: true,
    body: accounts.firstPasswordSchema,
    status: 204,
    refusals: ["link_expired"],
  },
  changePassword: {
    method: "post",
    path: "/auth/password/change",
    summary: "Change the password and end other sign-ins",
    body: accounts.passwordChangeSchema,
    status: 204,
    refusals: ["account_locked"],
  },
  forgotPassword: {
    method: "post",
    path: "/auth/password/forgot",
    summary: "Ask the warehouse for a new invitation",
    open: true,
    body: accounts.emailOnlySchema,
    status: 202,
  },
  getAccount: {
    method: "get",
    path: "/me",
    summary: "The user, their company and their warehouse",
    answer: accounts.accountSchema,
  },
  setPreferences: {
    method: "patch",
    path: "/me",
    summary: "Choose which updates are mailed",
    body: accounts.preferencesSchema,
    answer: accounts.accountSchema,
  },
  requestDeletion: {
    method: "post",
    path: "/deletion-requests",
    summary: "Ask for the user's personal data to be erased",
    status: 201,
    answer: accounts.deletionRequestSchema,
  },
} as const satisfies RouteTable;

const stockRoutes = {
  getDashboard: {
    method: "get",
    path: "/dashboard",
    summary: "Totals and the last 10 events",
    answer: requests.dashboardSchema,
  },
  listBatches: {
    method: "get",
    path: "/batches",
    summary: "Batches, newest inward first",
    query: inventory.batchQuerySchema,
    answer: pageOf(inventory.batchSchema),
  },
  getBatch: {
    method: "get",
    path: "/batches/:id",
    summary: "One batch",
    answer: inventory.batchSchema,
  },
  listMovements: {
    method: "get",
    path: "/batches/:id/movements",
    summary: "A batch's movements, newest first",
    query: z.object(pagingFields),
    answer: pageOf(inventory.movementSchema),
  },
  listProducts: {
    method: "get",
    path: "/products",
    summary: "Products by name, with their batches added up",
    query: inventory.productQuerySchema,
    answer: pageOf(inventory.productTotalsSchema),
  },
  proposeLines: {
    method: "get",
    path: "/products/:id/proposal",
    summary: "Batches to take a quantity from: earliest expiry first, then oldest",
    query: inventory.proposalQuerySchema,
    answer: inventory.proposalSchema,
  },
} as const satisfies RouteTable;

const requestRoutes = {
  listRequests: {
    method: "get",
    path: "/requests",
    summary: "Requests, newest first",
    query: requests.requestQuerySchema,
    answer: pageOf(requests.shipmentRequestSchema),
  },
  getRequest: {
    method: "get",
    path: "/requests/:id",
    summary: "One request",
    answer: requests.shipmentRequestSchema,
  },
  createRequest: {
    method: "post",
    path: "/requests",
    summary: "Request a shipment from one batch",
    body: requests.newRequestSchema,
    keyed: true,
    status: 201,
    answer: requests.shipmentRequestSchema,
    refusals: ["not_found", "not_enough_stock", "idempotency_key_reused"],
  },
  createGroup: {
    method: "post",
    path: "/request-groups",
    summary: "Request a shipment from several batches, all or none",
    body: requests.newGroupSchema,
    keyed: true,
    status: 201,
    answer: z.object({ items: z.array(requests.shipmentRequestSchema) }),
    refusals: ["not_found", "not_enough_stock", "idempotency_key_reused"],
  },
  cancelRequest: {
    method: "post",
    path: "/requests/:id/cancel",
    summary: "Cancel a pending request",
    body: requests.cancellationSchema,
    answer: requests.shipmentRequestSchema,
    refusals: ["not_pending"],
  },
  listBuyers: {
    method: "get",
    path: "/buyers",
    summary: "Past buyers, most recent first, each with its last address",
    query: requests.buyerQuerySchema,
    answer: pageOf(requests.buyerSchema),
  },
} as const satisfies RouteTable;

const monthEndRoutes = {
  listInvoices: {
    method: "get",
    path: "/invoices",
    summary: "Invoices, unpaid first, then newest first",
    query: statement.invoiceQuerySchema,
    answer: statement.invoicePageSchema,
  },
  listBatchBalances: {
    method: "get",
    path: "/statement",
    summary: "Each batch's cartons on hand over a period",
    query: statement.statementQuerySchema,
    answer: pageOf(statement.batchBalanceSchema).extend(statement.statementSummarySchema.shape),
  },
  listProductBalances: {
    method: "get",
    path: "/statement/products",
    summary: "Each product's cartons on hand over a period",
    query: statement.statementQuerySchema,
    answer: pageOf(statement.productBalanceSchema).extend(statement.statementSummarySchema.shape),
  },
  getCharts: {
    method: "get",
    path: "/statement/charts",
    summary: "Cartons in and out by month, and stock by age",
    query: statement.chartsQuerySchema,
    answer: statement.chartsSchema,
  },
} as const satisfies RouteTable;

/** The app's JSON routes, under `/api`. The busiest come first, since they are matched in order. */
export const customerRoutes = {
  ...stockRoutes,
  ...requestRoutes,
  ...monthEndRoutes,
  ...accountRoutes,
};

function fileRoute<Query extends z.ZodObject, Format extends FileFormat>(
  name: string,
  file: Format,
  query: Query
): { method: "get"; path: string; summary: string; query: Query; file: Format } {
  const summary = `The ${name} as ${file.toUpperCase()}`;
  return { method: "get", path: `/${name}.${file}`, summary, query, file };
}

/** The app's downloads, under `/api`. */
export const fileRoutes = {
  batchesCsv: fileRoute("batches", "csv", inventory.batchFilterSchema),
  batchesXlsx: fileRoute("batches", "xlsx", inventory.batchFilterSchema),
  requestsCsv: fileRoute("requests", "csv", requests.requestFilterSchema),
  requestsXlsx: fileRoute("requests", "xlsx", requests.requestFilterSchema),
  statementCsv: fileRoute("statement", "csv", statement.periodSchema),
  statementXlsx: fileRoute("statement", "xlsx", statement.periodSchema),
  statementPdf: fileRoute("statement", "pdf", statement.periodSchema),
} satisfies RouteTable;
