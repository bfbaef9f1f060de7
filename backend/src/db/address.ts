import { userInfo } from "node:os";
import type { ConnectionOptions } from "node:tls";
import { parse } from "pg-connection-string";
import { isLoopback } from "../loopback";

export interface DatabaseAddress {
  host: string;
  port: number;
  username: string;
  password?: string;
  database: string;
  ssl: ConnectionOptions | false;
}

/** Reads a PostgreSQL URL. TLS is on and verified unless the host is local or the URL disables it. */
export function databaseAddress(url: string): DatabaseAddress {
  const given = parse(url, { useLibpqCompat: true });
  const host = given.host?.replace(/^\[|\]$/g, "") || "localhost";
  const username = given.user || userInfo().username;
  const isLocal = host.startsWith("/") || isLoopback(host);
  const asksForTls = given.ssl === true || /^(require|verify)/.test(String(given.sslmode));
  const { ca, cert, key } = typeof given.ssl === "object" ? given.ssl : {};

  return {
    host,
    port: Number(given.port || 5432),
    username,
    password: given.password || undefined,
    database: given.database || username,
    ssl: given.sslmode !== "disable" &&
      (asksForTls || !isLocal) && { ca, cert: cert ?? undefined, key, rejectUnauthorized: true },
  };
}
