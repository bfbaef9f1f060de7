import { isLoopback } from "../loopback";

const TIME_OUT_MS = 5_000;
const TIME_OUTS = {
  dnsTimeout: TIME_OUT_MS,
  connectionTimeout: TIME_OUT_MS,
  greetingTimeout: TIME_OUT_MS,
  socketTimeout: TIME_OUT_MS * 2,
};

export type SmtpOptions = typeof TIME_OUTS & {
  host: string;
  port: number;
  secure: boolean;
  requireTLS: boolean;
  tls: { rejectUnauthorized: boolean };
  auth?: { user: string; pass: string };
};

/** Reads an SMTP URL in Nodemailer's place, since its URL options could switch verification off. */
export function smtpOptions(smtpUrl: string): SmtpOptions {
  const url = new URL(smtpUrl);
  const secure = url.protocol === "smtps:";
  const needsTls =
    secure || !isLoopback(url.hostname) || url.searchParams.get("requireTLS") === "true";
  return {
    host: url.hostname.replace(/^\[|\]$/g, ""),
    port: Number(url.port || (secure ? 465 : 587)),
    secure,
    requireTLS: needsTls,
    // A relay on this machine may go unencrypted, so its self-signed certificate is no worse.
    tls: { rejectUnauthorized: needsTls },
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    ...TIME_OUTS,
  };
}
