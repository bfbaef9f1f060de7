export * from "./accounts";
export * from "./customerRoutes";
export * from "./fields";
export * from "./inventory";
export * from "./requests";
export * from "./route";
export * from "./statement";
