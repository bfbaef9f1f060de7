/** Lengths count characters after trimming. */
export const LIMITS = {
  addressMin: 5,
  address: 300,
  buyer: 100,
  reference: 50,
  instructions: 500,
  note: 500,
  name: 200,
  code: 100,
  search: 100,
  passwordMin: 12,
  password: 128,
  cartons: 100_000_000,
  groupLines: 50,
  reportRows: 5_000,
  pageDefault: 30,
  page: 100,
} as const;

/** The mailed one-time code. */
export const CODE_RULES = {
  digits: 6,
  lifetimeSeconds: 300,
  resendAfterSeconds: 30,
  resends: 3,
  tries: 5,
} as const;

/** Wrong passwords for one email. */
export const PASSWORD_LOCK = { tries: 10, minutes: 15 } as const;
