import { z } from "zod";
import { deletionRequestSchema, emailOnlySchema } from "../schemas/accounts";
import { pageOf, pagingFields } from "../schemas/fields";
import { cancellationSchema, statusListField } from "../schemas/requests";
import type { RouteTable } from "../schemas/route";
import * as people from "./people";
import * as requests from "./requests";
import * as stock from "./stock";

const paging = z.object(pagingFields);

/** The warehouse system's routes, under `/api/warehouse/v1`. Each is safe to repeat. */
export const warehouseRoutes = {
  listCustomers: {
    method: "get",
    path: "/customers",
    summary: "Customers, oldest first",
    query: paging,
    answer: pageOf(people.customerSchema),
  },
  putCustomer: {
    method: "put",
    path: "/customers/:code",
    summary: "Add or rename a customer",
    body: people.customerNameSchema,
    answer: people.customerSchema,
  },
  listUsers: {
    method: "get",
    path: "/customers/:code/users",
    summary: "A customer's users, oldest first",
    query: paging,
    answer: pageOf(people.customerUserSchema),
  },
  addUser: {
    method: "post",
    path: "/customers/:code/users",
    summary: "Add a user and mail an invitation, unless they have a password or a live invitation",
    body: emailOnlySchema.strict(),
    status: 201,
    answer: people.customerUserSchema,
    refusals: ["email_taken", "mail_unavailable"],
  },
  setUserActive: {
    method: "patch",
    path: "/users/:id",
    summary: "Deactivate or activate a user",
    body: z.strictObject({ active: z.boolean("Give true or false") }),
    answer: people.customerUserSchema,
  },
  inviteAgain: {
    method: "post",
    path: "/users/:id/invitation",
    summary: "Mail a new invitation in place of the last",
    answer: people.customerUserSchema,
    refusals: ["wrong_status", "mail_unavailable"],
  },
  unlockUser: {
    method: "post",
    path: "/users/:id/unlock",
    summary: "Lift the locks that wrong passwords and codes set",
    answer: people.customerUserSchema,
  },
  signOutUser: {
    method: "post",
    path: "/users/:id/sign-out",
    summary: "End all of a user's sign-ins",
    answer: people.customerUserSchema,
  },
  listReports: {
    method: "get",
    path: "/customers/:code/stock-reports",
    summary: "A customer's stock reports, newest first",
    query: paging,
    answer: pageOf(stock.reportEntrySchema),
  },
  reportStock: {
    method: "post",
    path: "/customers/:code/stock-reports",
    summary: "Report figures as they stood at a time, all or none",
    body: stock.stockReportSchema,
    answer: stock.reportOutcomeSchema,
  },
  withdrawReport: {
    method: "delete",
    path: "/customers/:code/stock-reports/:id",
    summary: "Withdraw a report and replay its batches without it",
    answer: stock.withdrawalSchema,
  },
  putInvoices: {
    method: "post",
    path: "/customers/:code/invoices",
    summary: "Add or update invoices by number, all or none",
    body: stock.invoiceListSchema,
    answer: stock.invoiceOutcomeSchema,
  },
  withdrawInvoice: {
    method: "delete",
    path: "/customers/:code/invoices/:number",
    summary: "Withdraw an invoice",
    answer: z.object({ withdrawn: z.boolean().describe("False when there was none") }),
  },
  listRequests: {
    method: "get",
    path: "/requests",
    summary: "Requests of all customers, newest first",
    query: paging.extend({ status: statusListField, customerCode: people.codeField.optional() }),
    answer: pageOf(requests.operatorRequestSchema),
  },
  getRequest: {
    method: "get",
    path: "/requests/:dispatchId",
    summary: "One request",
    answer: requests.operatorRequestSchema,
  },
  approveRequest: {
    method: "post",
    path: "/requests/:dispatchId/approve",
    summary: "Approve a pending request",
    answer: requests.operatorRequestSchema,
    refusals: ["wrong_status"],
  },
  rejectRequest: {
    method: "post",
    path: "/requests/:dispatchId/reject",
    summary: "Reject a pending request",
    body: requests.rejectionSchema,
    answer: requests.operatorRequestSchema,
    refusals: ["wrong_status"],
  },
  dispatchRequest: {
    method: "post",
    path: "/requests/:dispatchId/dispatch",
    summary: "Dispatch all or part of an approved request",
    body: requests.dispatchSchema,
    answer: requests.operatorRequestSchema,
    refusals: ["wrong_status", "dispatch_time_needed", "not_enough_stock"],
  },
  cancelRequest: {
    method: "post",
    path: "/requests/:dispatchId/cancel",
    summary: "Cancel a pending or approved request",
    body: cancellationSchema.strict(),
    answer: requests.operatorRequestSchema,
    refusals: ["wrong_status"],
  },
  readEvents: {
    method: "get",
    path: "/events",
    summary: "What happened, oldest first. Poll with nextCursor, which is never null.",
    query: paging,
    answer: z.object({ items: z.array(requests.feedEventSchema), nextCursor: z.string() }),
  },
  listDeletions: {
    method: "get",
    path: "/deletion-requests",
    summary: "Requests to erase a person, oldest first",
    query: paging.extend({ status: deletionRequestSchema.shape.status.optional() }),
    answer: pageOf(people.deletionCaseSchema),
  },
  completeDeletion: {
    method: "post",
    path: "/deletion-requests/:id/complete",
    summary: "Tell the person by mail, then erase them",
    answer: people.deletionCaseSchema,
    refusals: ["mail_unavailable"],
  },
} as const satisfies RouteTable;
