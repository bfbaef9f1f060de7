import type { customerRoutes } from "@lotbay/contract/schemas";
import type { UserCaller } from "../../auth/callers";
import { limitFailures } from "../../auth/limits";
import type { Parts } from "../../parts";
import { readAccount, setMailPreference } from "../../services/accounts/account";
import { requestDeletion } from "../../services/accounts/deletion";
import {
  changePassword,
  reportForgottenPassword,
  setPassword,
} from "../../services/accounts/passwords";
import { endSignIn, signOutEverywhere } from "../../services/accounts/sessions";
import {
  checkCredentials,
  enterCode,
  openChallenge,
  resendCode,
} from "../../services/accounts/signIn";
import { readDashboard } from "../../services/dashboard";
import { listBatches, proposeForProduct, readBatch } from "../../services/inventory/batches";
import { listMovements } from "../../services/inventory/movements";
import { listProducts } from "../../services/inventory/products";
import { listInvoices } from "../../services/invoices";
import { listBuyers } from "../../services/requests/buyers";
import { createGroup, createRequest } from "../../services/requests/create";
import { cancelOwnRequest } from "../../services/requests/move";
import { listRequests, readRequest } from "../../services/requests/reads";
import { listBatchBalances, listProductBalances } from "../../services/statement/balances";
import { readCharts } from "../../services/statement/charts";
import type { Call, Handlers } from "../mount";

export function customerHandlers(parts: Parts): Handlers<typeof customerRoutes, UserCaller> {
  /** Parts that log under the call's id. */
  const during = ({ notes }: Call<unknown>): Parts => ({
    ...parts,
    log: parts.log.child({ requestId: notes.requestId }),
  });

  /** A step that tests a secret. It sends no mail, since its address's other steps wait for it. */
  function guessable<Body, Result>(step: (parts: Parts, body: Body) => Promise<Result>) {
    return (call: Call<undefined> & { body: Body }): Promise<Result> =>
      limitFailures(parts, call.address, () => step(during(call), call.body));
  }

  return {
    startSignIn: async (call) =>
      openChallenge(during(call), await guessable(checkCredentials)(call)),
    enterCode: guessable(enterCode),
    resendCode: (call) => resendCode(during(call), call.body),
    setPassword: guessable(setPassword),
    signOut: ({ caller }) => endSignIn(parts, caller),
    signOutEverywhere: ({ caller }) => signOutEverywhere(parts, caller.userId),
    changePassword: ({ caller, body }) => changePassword(parts, caller, body),
    forgotPassword: ({ body }) => reportForgottenPassword(parts, body.email),
    getAccount: ({ caller }) => readAccount(parts, caller),
    setPreferences: ({ caller, body }) => setMailPreference(parts, caller, body.mailPreference),
    requestDeletion: ({ caller }) => requestDeletion(parts, caller),

    getDashboard: ({ caller }) => readDashboard(parts, caller),
    listBatches: ({ caller, query }) => listBatches(parts, caller, query),
    getBatch: ({ caller, params }) => readBatch(parts, caller, params.id),
    listMovements: ({ caller, params, query }) => listMovements(parts, caller, params.id, query),
    listProducts: ({ caller, query }) => listProducts(parts, caller, query),
    proposeLines: ({ caller, params, query }) => proposeForProduct(parts, caller, params.id, query),

    listRequests: ({ caller, query }) => listRequests(parts, caller, query),
    getRequest: ({ caller, params }) => readRequest(parts, caller, params.id),
    createRequest: ({ caller, body, idempotencyKey }) =>
      createRequest(parts, caller, body, idempotencyKey),
    createGroup: async ({ caller, body, idempotencyKey }) => ({
      items: await createGroup(parts, caller, body, idempotencyKey),
    }),
    cancelRequest: ({ caller, params, body }) =>
      cancelOwnRequest(parts, caller, params.id, body.note),
    listBuyers: ({ caller, query }) => listBuyers(parts, caller, query),

    listInvoices: ({ caller, query }) => listInvoices(parts, caller, query),
    listBatchBalances: ({ caller, query }) => listBatchBalances(parts, caller, query),
    listProductBalances: ({ caller, query }) => listProductBalances(parts, caller, query),
    getCharts: ({ caller, query }) => readCharts(parts, caller, query.to),
  };
}
