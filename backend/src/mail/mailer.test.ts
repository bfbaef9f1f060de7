import { expect, onTestFinished, test } from "vitest";
import { openInbox } from "../../../dev/inbox";
import { codeLetter } from "./accountLetters";
import { createSmtpMailer, isUndeliverable } from "./mailer";
import { smtpOptions } from "./smtpOptions";

async function deliver(letter, { to = "clerk@harbour.example", ...serverOptions } = {}) {
  const inbox = await openInbox(serverOptions);
  onTestFinished(inbox.close);
  await createSmtpMailer({
    smtpUrl: inbox.url,
    mailFrom: "Lotbay <lotbay@northgate.example>",
  }).send(to, letter);
  return inbox.mails[0];
}

test("a mail has a text part and a branded HTML part", async () => {
  const { recipients, subject, text, html } = await deliver(codeLetter("012345"));
  expect([recipients, subject]).toEqual([["clerk@harbour.example"], "Your Lotbay sign-in code"]);
  expect(text).toMatch(/^012345$/m);
  expect(html).toMatch(/>Lotbay<.*>012345</s);
});

test("users' text stays text in every part of a mail", async () => {
  const typed = '"><img src=x> Crème & Söhne\r\nBcc: other@harbour.example';
  const url = `https://stock.example/${typed}`;
  const { recipients, subject, text, html } = await deliver({
    subject: typed,
    paragraphs: [typed],
    code: typed,
    items: [
      { title: typed, lines: [typed], url },
      { title: typed, lines: [] },
    ],
    action: { label: typed, url },
    footnote: typed,
  });

  expect(recipients).toEqual(["clerk@harbour.example"]);
  expect(subject).toBe(typed.replace("\r\n", " "));
  expect(text).toContain(typed.replace("\r", ""));
  expect(html).toContain("&quot;&gt;&lt;img src=x&gt; Crème &amp; Söhne<br>Bcc");
  expect(html).not.toContain("<img");
});

test.each([
  "one@harbour.example,two@harbour.example",
  ".one@harbour.example",
  "o..ne@harbour.example",
])("%s is no recipient, now or later", async (to) => {
  expect(await deliver(codeLetter("012345"), { to }).catch(isUndeliverable)).toBe(true);
});

test.each([
  [550, "5.1.1 User unknown in relay recipient table", true],
  [550, "No such mailbox", true],
  [450, "4.2.0 Try again later", false],
  [530, "Authentication required", false],
  [554, "5.7.1 Client host rejected", false],
  [550, "relay not permitted", false],
])(
  "after the answer %i %s, the mailbox counts as gone: %s",
  async (responseCode, message, isGone) => {
    const onRcptTo = (_address, _session, proceed) =>
      proceed(Object.assign(new Error(message), { responseCode }));
    expect(await deliver(codeLetter("012345"), { onRcptTo }).catch(isUndeliverable)).toBe(isGone);
  }
);

test.each([
  ["smtp://mail.example", 587, false],
  ["smtp://192.0.2.25:25", 25, false],
  ["smtp://localhost.example", 587, false],
  ["smtp://mail.example?requireTLS=false&ignoreTLS=true&tls.rejectUnauthorized=false", 587, false],
  ["smtps://mail.example", 465, true],
  ["smtps://127.0.0.1", 465, true],
])("%s needs TLS and a verified certificate", (url, port, secure) => {
  expect(smtpOptions(url)).toMatchObject({
    port,
    secure,
    requireTLS: true,
    tls: { rejectUnauthorized: true },
  });
  expect(smtpOptions(url)).not.toHaveProperty("ignoreTLS");
});

test("the user and password in the URL are decoded", () => {
  expect(smtpOptions("smtp://desk%40north.example:50%25off@[::1]:25")).toMatchObject({
    host: "::1",
    requireTLS: false,
    auth: { user: "desk@north.example", pass: "50%off" },
  });
});
