import type { warehouseRoutes } from "@lotbay/contract/warehouse";
import type { WarehouseCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import { completeDeletion, listDeletions } from "../../services/accounts/deletion";
import { addUser, inviteAgain } from "../../services/accounts/invitations";
import { listUsers, setUserActive, signOutUser, unlockUser } from "../../services/accounts/users";
import { listCustomers, putCustomer } from "../../services/customers";
import { readFeed } from "../../services/events/feed";
import { putInvoices, withdrawInvoice } from "../../services/invoices";
import { decideRequest } from "../../services/requests/decide";
import { listOperatorRequests, readOperatorRequest } from "../../services/requests/operatorReads";
import { listReports } from "../../services/stock/listReports";
import { reportStock } from "../../services/stock/reportStock";
import { withdrawReport } from "../../services/stock/withdrawReport";
import type { Handlers } from "../mount";

export function warehouseHandlers(parts: Parts): Handlers<typeof warehouseRoutes, WarehouseCaller> {
  return {
    listCustomers: ({ caller, query }) => listCustomers(parts, caller, query),
    putCustomer: ({ caller, params, body }) =>
      putCustomer(parts, caller, { code: params.code.trim(), ...body }),

    listUsers: ({ caller, params, query }) => listUsers(parts, caller, params.code, query),
    addUser: ({ caller, params, body }) => addUser(parts, caller, params.code, body.email),
    setUserActive: ({ caller, params, body }) => setUserActive(parts, caller, params, body.active),
    inviteAgain: ({ caller, params }) => inviteAgain(parts, caller, params),
    unlockUser: ({ caller, params }) => unlockUser(parts, caller, params),
    signOutUser: ({ caller, params }) => signOutUser(parts, caller, params),
    listDeletions: ({ caller, query }) => listDeletions(parts, caller, query),
    completeDeletion: ({ caller, params }) => completeDeletion(parts, caller, params.id),

    listReports: ({ caller, params, query }) => listReports(parts, caller, params.code, query),
    reportStock: ({ caller, params, body: { asOf, batches } }) =>
      reportStock(parts, caller, params.code, {
        asOf,
        rows: batches,
        source: "API",
        leftOut: "keep",
      }),
    withdrawReport: ({ caller, params }) => withdrawReport(parts, caller, params.id, params.code),
    putInvoices: ({ caller, params, body }) =>
      putInvoices(parts, caller, params.code, body.invoices),
    withdrawInvoice: ({ caller, params }) =>
      withdrawInvoice(parts, caller, params.code, params.number),

    listRequests: ({ caller, query }) => listOperatorRequests(parts, caller, query),
    getRequest: ({ caller, params }) => readOperatorRequest(parts, caller, params.dispatchId),
    approveRequest: ({ caller, params }) =>
      decideRequest(parts, caller, params.dispatchId, { status: "approved" }),
    rejectRequest: ({ caller, params, body }) =>
      decideRequest(parts, caller, params.dispatchId, { status: "rejected", ...body }),
    dispatchRequest: ({ caller, params, body }) =>
      decideRequest(parts, caller, params.dispatchId, { status: "dispatched", ...body }),
    cancelRequest: ({ caller, params, body }) =>
      decideRequest(parts, caller, params.dispatchId, { status: "cancelled", ...body }),

    readEvents: ({ caller, query }) => readFeed(parts, caller, query),
  };
}
