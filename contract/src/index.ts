// This entry stays free of zod at run time, so that the app can show Sign-in before loading it.
export * from "./dates";
export * from "./files";
export * from "./ledger";
export * from "./limits";
export * from "./problems";
export * from "./search";
export * from "./statuses";
export * from "./stock";
export type * from "./schemas/types";
