import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";
import { databaseAddress } from "../../backend/src/db/address";

/** "away" drops connections and turns new ones away; "silent" keeps them all and passes nothing on. */
export type LinkState = "working" | "away" | "silent";

export interface DatabaseLink {
  url: string;
  set(state: LinkState): void;
  close(): void;
}

/** A TCP proxy on loopback, so that a database can be taken away without touching PostgreSQL. */
export async function openDatabaseLink(databaseUrl: string): Promise<DatabaseLink> {
  const { host, port, username, password = "", database } = databaseAddress(databaseUrl);
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const sockets = new Set<Socket>();
  const heldBack: (() => void)[] = [];
  let state: LinkState = "working";

  function forward(from: Socket, to: Socket): void {
    const pass = (step: () => void): unknown => (state === "silent" ? heldBack.push(step) : step());
    sockets.add(from.setNoDelay());
    from.on("data", (bytes) => pass(() => to.write(bytes)));
    // The close that follows is passed on.
    from.on("error", () => undefined);
    from.on("close", () => {
      sockets.delete(from);
      pass(() => to.end());
    });
  }

  const listener = createServer((client) => {
    if (state === "away") return void client.destroy();
    const postgres = connect(target);
    forward(client, postgres);
    forward(postgres, client);
  }).listen(0, "127.0.0.1");
  await once(listener, "listening");

  function set(next: LinkState): void {
    state = next;
    if (state === "away") for (const socket of sockets) socket.destroy();
    if (state === "working") for (const step of heldBack.splice(0)) step();
  }

  const login = [username, password].map(encodeURIComponent).join(":");
  return {
    url: `postgres://${login}@127.0.0.1:${(listener.address() as AddressInfo).port}/${database}`,
    set,
    close() {
      set("away");
      listener.close();
    },
  };
}
