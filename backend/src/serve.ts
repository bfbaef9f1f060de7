import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import { createServer as createTlsServer } from "node:https";
import type { AddressInfo } from "node:net";
import { runChores } from "./chores";
import { SetupError } from "./config";
import type { Parts } from "./parts";

export interface RunningServer {
  port: number;
  /** Takes no new calls, lets those under way finish, and closes the database. */
  stop(): Promise<void>;
}

const STOP_GRACE_MS = 20_000;

/** Listens, and does the background work, until stopped. */
export async function serve(parts: Parts, app: RequestListener): Promise<RunningServer> {
  const { host, port, tls } = parts.settings;
  // Idle connections outlast a proxy's usual 60 s, so that it never reuses one that we are closing.
  const timeOuts = { keepAliveTimeout: 65_000, headersTimeout: 20_000, requestTimeout: 60_000 };
  const server = tls ? createTlsServer({ ...tls, ...timeOuts }, app) : createServer(timeOuts, app);
  await once(server.listen(port, host), "listening").catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(`HOST and PORT: cannot listen on ${host}:${port} (${error.code})`);
  });

  const stopping = new AbortController();
  const chores = runChores(parts, stopping.signal);

  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      stopping.abort();
      // A connection that is busy now would otherwise be kept alive after its answer.
      server.prependListener("request", (_request, response) =>
        response.setHeader("Connection", "close")
      );
      const sweep = setInterval(() => server.closeIdleConnections(), 100);
      const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
      await Promise.all([once(server.close(), "close"), chores]);
      clearInterval(sweep);
      clearTimeout(deadline);
      await parts.db.sequelize.close();
    },
  };
}
