/** A signed-in user. Built only from a token; every customer query takes its scope from here. */
export interface UserCaller {
  userId: string;
  customerId: string;
  tokenHash: string;
}

/** The warehouse that an API key or the `lotbay` command acts for. */
export interface WarehouseCaller {
  id: string;
  code: string;
  name: string;
  email: string;
  timeZone: string;
  currency: string;
}
