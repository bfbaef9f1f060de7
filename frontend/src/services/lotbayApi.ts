import type * as Lotbay from "@lotbay/contract";
import type { AxiosInstance, CreateAxiosDefaults } from "axios";
import type { CallFailure } from "./callFailure";
import { openHttp } from "./http";

export type PageCall<Filter, Item, Extra = unknown> = (
  query: Filter & Partial<Lotbay.Paging>
) => Promise<Lotbay.Page<Item> & Extra>;

/** Statuses travel as one comma-separated value. */
export type RequestQuery = Omit<Lotbay.RequestFilter, "status"> & { status?: string };

export interface UserApi {
  /** Drops the calls that are under way, and refuses new ones. */
  close(): void;
  signOutEverywhere(): Promise<void>;
  changePassword(change: Lotbay.PasswordChange): Promise<void>;
  getAccount(): Promise<Lotbay.Account>;
  setMailPreference(mailPreference: Lotbay.MailPreference): Promise<Lotbay.Account>;
  requestDeletion(): Promise<Lotbay.DeletionRequest>;
  getDashboard(): Promise<Lotbay.Dashboard>;
  listBatches: PageCall<Lotbay.BatchFilter, Lotbay.Batch>;
  getBatch(id: string): Promise<Lotbay.Batch>;
  listMovements: PageCall<{ batchId: string }, Lotbay.Movement>;
  listProducts: PageCall<Lotbay.ProductFilter, Lotbay.ProductTotals>;
  proposeLines(productId: string, query: Lotbay.ProposalQuery): Promise<Lotbay.Proposal>;
  listRequests: PageCall<RequestQuery, Lotbay.ShipmentRequest>;
  getRequest(id: string): Promise<Lotbay.ShipmentRequest>;
  createRequests(form: Lotbay.NewGroup, idempotencyKey: string): Promise<Lotbay.ShipmentRequest[]>;
  cancelRequest(id: string, note?: string | null): Promise<Lotbay.ShipmentRequest>;
  listBuyers: PageCall<{ search?: string }, Lotbay.Buyer>;
  listInvoices: PageCall<Lotbay.InvoiceFilter, Lotbay.Invoice, Lotbay.InvoicePage>;
  listBatchBalances: PageCall<Lotbay.StatementFilter, Lotbay.BatchBalance, Lotbay.StatementSummary>;
  listProductBalances: PageCall<Lotbay.Period, Lotbay.ProductBalance, Lotbay.StatementSummary>;
  getCharts(to: Lotbay.Day): Promise<Lotbay.Charts>;
  download(file: string, query: object, onProgress: (share?: number) => void): Promise<ArrayBuffer>;
}

export interface LotbayApi {
  /** Never fails: like every call, it reports whether the server is in reach. */
  ping(): Promise<unknown>;
  startSignIn(credentials: Lotbay.Credentials): Promise<{ challengeId: string }>;
  enterCode(entry: Lotbay.CodeEntry): Promise<{ token: string }>;
  resendCode(challengeId: string): Promise<{ resendsLeft: number }>;
  setPassword(details: Lotbay.FirstPassword): Promise<void>;
  forgotPassword(email: string): Promise<void>;
  signOut(token: string): Promise<void>;
  asUser(token: string, onSignedOut: (failure: CallFailure) => void): UserApi;
}

const DOWNLOAD_TIME_OUT_MS = 300_000;

const bodyOf = async <Body>(call: Promise<{ data: unknown }>): Promise<Body> =>
  (await call).data as Body;

function userRoutes(http: AxiosInstance): Omit<UserApi, "close"> {
  const get = <Body>(path: string, params?: object): Promise<Body> =>
    bodyOf(http.get(path, { params }));
  // Ids can come from a link, so they must not be able to name another route.
  const one = (list: string, id: string): string => `/${list}/${encodeURIComponent(id)}`;
  return {
    signOutEverywhere: () => bodyOf(http.post("/auth/logout-all")),
    changePassword: (change) => bodyOf(http.post("/auth/password/change", change)),
    getAccount: () => get("/me"),
    setMailPreference: (mailPreference) => bodyOf(http.patch("/me", { mailPreference })),
    requestDeletion: () => bodyOf(http.post("/deletion-requests")),
    getDashboard: () => get("/dashboard"),
    listBatches: (query) => get("/batches", query),
    getBatch: (id) => get(one("batches", id)),
    listMovements: ({ batchId, ...query }) => get(`${one("batches", batchId)}/movements`, query),
    listProducts: (query) => get("/products", query),
    proposeLines: (productId, query) => get(`${one("products", productId)}/proposal`, query),
    listRequests: (query) => get("/requests", query),
    getRequest: (id) => get(one("requests", id)),
    async createRequests({ lines, ...delivery }, idempotencyKey) {
      const keyed = { headers: { "Idempotency-Key": idempotencyKey } };
      return lines.length === 1
        ? [(await http.post("/requests", { ...delivery, ...lines[0] }, keyed)).data]
        : (await http.post("/request-groups", { ...delivery, lines }, keyed)).data.items;
    },
    cancelRequest: (id, note) => bodyOf(http.post(`${one("requests", id)}/cancel`, { note })),
    listBuyers: (query) => get("/buyers", query),
    listInvoices: (query) => get("/invoices", query),
    listBatchBalances: (query) => get("/statement", query),
    listProductBalances: (query) => get("/statement/products", query),
    getCharts: (to) => get("/statement/charts", { to }),
    download: (file, params, onProgress) =>
      bodyOf(
        http.get(`/${file}`, {
          params,
          responseType: "arraybuffer",
          timeout: DOWNLOAD_TIME_OUT_MS,
          onDownloadProgress: ({ progress }) => onProgress(progress),
        })
      ),
  };
}

export function createLotbayApi(
  transport: Pick<CreateAxiosDefaults, "baseURL" | "adapter">
): LotbayApi {
  const http = openHttp(transport);
  const bearing = (token: string): object => ({ headers: { Authorization: `Bearer ${token}` } });
  return {
    ping: () => http.get("/health/ready").catch(() => undefined),
    startSignIn: (credentials) => bodyOf(http.post("/auth/login", credentials)),
    enterCode: (entry) => bodyOf(http.post("/auth/otp", entry)),
    resendCode: (challengeId) => bodyOf(http.post("/auth/otp/resend", { challengeId })),
    setPassword: (details) => bodyOf(http.post("/auth/password/set", details)),
    forgotPassword: (email) => bodyOf(http.post("/auth/password/forgot", { email })),
    signOut: (token) => bodyOf(http.post("/auth/logout", undefined, bearing(token))),
    asUser(token, onSignedOut) {
      const closing = new AbortController();
      const userHttp = openHttp(
        { ...transport, ...bearing(token), signal: closing.signal },
        onSignedOut
      );
      return { ...userRoutes(userHttp), close: () => closing.abort() };
    },
  };
}
