import { openInbox, type Inbox } from "./inbox";

export const API_PORT = Number(process.env.DEV_API_PORT ?? 4000);
export const APP_PORT = Number(process.env.DEV_APP_PORT ?? 8081);

/** The settings of a server or command that runs on a database and an inbox of our own. */
export function localEnvironment(
  databaseUrl: string,
  inbox: Pick<Inbox, "url">
): Record<string, string> {
  return {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: "Lotbay <lotbay@northgate.example>",
    PUBLIC_URL: `http://localhost:${APP_PORT}`,
    APP_SECRET: "for-development-and-tests-only-0123456789",
  };
}

/** An inbox that shows each mail in the terminal, with its code or link. */
export function openTerminalInbox(): Promise<Inbox> {
  return openInbox({
    onMail({ recipients, subject, text }) {
      const [secret] = /^\d{6}$|^\S+#token=\S+$/m.exec(text) ?? [];
      console.error(`Mail to ${recipients.join()}: ${subject}${secret ? `: ${secret}` : ""}`);
    },
  });
}
