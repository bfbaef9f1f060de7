export * from "./people";
export * from "./requests";
export * from "./routes";
export * from "./stock";
