import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  encrypted: boolean;
}

export interface Inbox {
  url: string;
  mails: ReceivedMail[];
  /** "refusing" turns connections away; "hanging" accepts them and never answers. */
  state: "working" | "refusing" | "hanging";
  /** Addresses that it refuses for good. */
  closedMailboxes: Set<string>;
  mailsTo(address: string): ReceivedMail[];
  /** The sign-in code, or the invitation's link, in the newest mail to this address that has one. */
  codeFor(address: string): string;
  linkFor(address: string): string;
  close(): Promise<void>;
}

/** A real SMTP listener on loopback that keeps what it receives. */
export async function openInbox(
  options: SMTPServerOptions & { onMail?: (mail: ReceivedMail) => void } = {}
): Promise<Inbox> {
  const server = new SMTPServer({
    authOptional: true,
    hideSTARTTLS: !options.cert,
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, proceed) {
      if (inbox.state === "working") proceed();
      if (inbox.state === "refusing")
        proceed(Object.assign(new Error("Down"), { responseCode: 421 }));
    },
    onRcptTo({ address }, _session, proceed) {
      if (!inbox.closedMailboxes.has(address)) return proceed();
      proceed(Object.assign(new Error(`<${address}>: no such mailbox`), { responseCode: 550 }));
    },
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        const recipients = session.envelope.rcptTo.map(({ address }) => address);
        const mail = { recipients, subject, text, html: html || "", encrypted: session.secure };
        inbox.mails.push(mail);
        options.onMail?.(mail);
        done();
      }, done);
    },
    ...options,
  });
  // A sender that hangs up is the sender's business.
  server.on("error", () => undefined);
  const listener = server.listen(0, "127.0.0.1");
  await once(listener, "listening");

  function newestMatch(address: string, pattern: RegExp): string {
    const match = inbox
      .mailsTo(address)
      .flatMap(({ text }) => pattern.exec(text) ?? [])
      .at(-1);
    if (!match) throw new Error(`No mail to ${address} matches ${pattern}`);
    return match;
  }

  const inbox: Inbox = {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails: [],
    state: "working",
    closedMailboxes: new Set(),
    mailsTo: (address) => inbox.mails.filter(({ recipients }) => recipients.includes(address)),
    codeFor: (address) => newestMatch(address, /^\d{6}$/m),
    linkFor: (address) => newestMatch(address, /^\S+#token=\S+$/m),
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return inbox;
}
