import { found, isOpen, wantsMail, type ShipmentRequest } from "@lotbay/contract";
import assert from "node:assert/strict";
import type { ReceivedMail } from "../../dev/inbox";
import type { TestStage } from "../../dev/testing/testStage";
import type { History } from "./history";

/** What a mail tells whom of which requests, as "address DSP-000001 news". */
function noticesIn({ recipients, subject, text }: ReceivedMail, deskEmail: string): string[] {
  const deskNews = /\bnew\b/i.test(subject) ? "created" : "cancelled";
  return [...text.matchAll(/^(DSP-\d+):? (\w+)(?![\w ]*:)/gm)].map(
    ([, dispatchId, news]) =>
      `${recipients.join()} ${dispatchId} ${recipients.includes(deskEmail) ? deskNews : news}`
  );
}

/** Everyone was mailed what they should have been, and nothing else. Returns the counts. */
export function verifyNotices(
  { inbox, warehouse }: TestStage,
  { tenants }: History,
  requests: ShipmentRequest[]
): { mails: number; notices: number; repeatedNotices: number } {
  const notices = inbox.mails.flatMap((mail) => noticesIn(mail, warehouse.email));
  const unexplained = new Set(notices);
  const distinct = unexplained.size;
  const expect = (notice: string): void =>
    assert.ok(unexplained.delete(notice), `A notice is lost: ${notice}`);

  for (const { dispatchId, status, cancelledBy, approvedAt, raisedBy } of requests) {
    const { email, mailPreference } = found(tenants.find((tenant) => tenant.email === raisedBy));
    expect(`${warehouse.email} ${dispatchId} created`);
    if (cancelledBy === "customer") expect(`${warehouse.email} ${dispatchId} cancelled`);
    else if (status !== "pending" && wantsMail(mailPreference, status)) {
      expect(`${email} ${dispatchId} ${status}`);
    }
    // An approval that is soon followed by the outcome leaves in the outcome's mail.
    if (approvedAt && !isOpen(status) && mailPreference === "all") {
      unexplained.delete(`${email} ${dispatchId} approved`);
    }
  }
  assert.deepEqual([...unexplained], []);
  return {
    mails: inbox.mails.length,
    notices: distinct,
    repeatedNotices: notices.length - distinct,
  };
}
