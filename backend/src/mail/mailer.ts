import { Refusal } from "@lotbay/contract";
import type { Settings } from "../config";
import type { Parts } from "../parts";
import { letterHtml, letterText, type Letter } from "./letter";
import { smtpOptions } from "./smtpOptions";

export interface Mailer {
  send(to: string, letter: Letter): Promise<void>;
}

export function createSmtpMailer(settings: Pick<Settings, "smtpUrl" | "mailFrom">): Mailer {
  const options = smtpOptions(settings.smtpUrl);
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

// A server that will not relay for us says so in answer to the recipient too (status 5.7.x).
const REFUSES_US = /^\d{3}[ -]5\.7\.\d|relay(ing)? (access )?(denied|not)|unable to relay/i;

/** Whether the mail server refused this recipient for good, so that trying again is pointless. */
export function isUndeliverable(error: unknown): boolean {
  const { command, responseCode, response, rejected } = (error ?? {}) as Record<string, unknown>;
  // Nodemailer turns some malformed addresses away itself. The server answers 501 to the others.
  if (command === "API") return rejected !== undefined;
  const isFinal = responseCode === 501 || Number(responseCode) >= 550;
  return command === "RCPT TO" && isFinal && !REFUSES_US.test(String(response));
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
