import ipaddr from "ipaddr.js";

/** Whether traffic to this host stays on the machine, and so may go unencrypted. */
export function isLoopback(host: string): boolean {
  const address = host.replace(/^\[|\]$/g, "");
  return (
    address === "localhost" ||
    (ipaddr.isValid(address) && ipaddr.process(address).range() === "loopback")
  );
}
