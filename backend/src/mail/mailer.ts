import { Refusal } from "@lotbay/contract";
import type { Settings } from "../config";
import { isLoopback } from "../loopback";
import type { Parts } from "../parts";
import { letterHtml, letterText, type Letter } from "./letter";

export interface Mailer {
  send(to: string, letter: Letter): Promise<void>;
}

const TIME_OUT_MS = 5_000;

export function createSmtpMailer(settings: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer {
  // The URL is read here and not by Nodemailer, whose URL options could switch verification off.
  const url = new URL(settings.smtpUrl);
  const secure = url.protocol === "smtps:";
  const needsTls =
    secure || !isLoopback(url.hostname) || url.searchParams.get("requireTLS") === "true";
  const options = {
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: Number(url.port || (secure ? 465 : 587)),
    secure,
    requireTLS: needsTls,
    // A relay on this machine may go unencrypted, so its self-signed certificate is no worse.
    tls: { rejectUnauthorized: needsTls },
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    dnsTimeout: TIME_OUT_MS,
    connectionTimeout: TIME_OUT_MS,
    greetingTimeout: TIME_OUT_MS,
    socketTimeout: TIME_OUT_MS * 2,
  };

  return {
    async send(to, letter) {
      const { createTransport } = await import("nodemailer");
      await createTransport(options).sendMail({
        from: settings.mailFrom,
        // As an object, since Nodemailer would read a comma in a string as a second recipient.
        to: { name: "", address: to },
        subject: letter.subject.replace(/\s+/g, " "),
        text: letterText(letter),
        html: letterHtml(letter),
        headers: { "Auto-Submitted": "auto-generated" },
      });
    },
  };
}

/** Whether the mail server refused this recipient for good, so that trying again is pointless. */
export function isUndeliverable(error: unknown): boolean {
  const { command, responseCode } = error as { command?: string; responseCode?: number };
  return command === "RCPT TO" && Number(responseCode) >= 550;
}

/** Sends mail that a caller is waiting for, and refuses the call when it cannot leave. */
export async function sendNow({ mailer, log }: Parts, to: string, letter: Letter): Promise<void> {
  try {
    await mailer.send(to, letter);
  } catch (fault) {
    log.error({ fault }, "mail not sent");
    throw Object.assign(new Refusal("mail_unavailable"), { cause: fault });
  }
}
