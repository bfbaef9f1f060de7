import { cartonsWord, type RequestStatus } from "@lotbay/contract";
import type { OperatorRequest } from "@lotbay/contract/warehouse";
import dayjs from "dayjs";
import type { Letter, LetterItem } from "./letter";

const cartons = (count: number): string => `${count} ${cartonsWord(count)}`;
const present = (...lines: (string | false | null)[]): string[] =>
  lines.filter((line): line is string => Boolean(line));

function goods(batch: { productName: string; lotNumber: string }): string {
  return batch.lotNumber ? `${batch.productName}, lot ${batch.lotNumber}` : batch.productName;
}

const STATUS_NEWS: Record<RequestStatus, string> = {
  pending: "requested",
  approved: "approved",
  dispatched: "dispatched",
  rejected: "rejected",
  cancelled: "cancelled by the warehouse",
};

/** Tells a requester where their request, or each line of their group, now stands. */
export function updateLetter(
  requests: readonly [OperatorRequest, ...OperatorRequest[]],
  warehouseName: string,
  publicUrl: string
): Letter {
  const [first] = requests;
  const linkTo = (request: OperatorRequest): string => `${publicUrl}/requests/${request.id}`;
  const news = requests.every(({ status }) => status === first.status)
    ? STATUS_NEWS[first.status]
    : "updated";
  const isSingle = requests.length === 1;

  return {
    subject: isSingle
      ? `${first.dispatchId} ${news}: ${first.productName}`
      : `${first.groupId}: ${requests.length} requests ${news}`,
    paragraphs: [`${warehouseName} has an update on your shipment.`],
    items: requests.map((request) => ({
      title: `${request.dispatchId} ${STATUS_NEWS[request.status]}`,
      url: isSingle ? undefined : linkTo(request),
      lines: present(
        goods(request),
        request.status === "dispatched"
          ? `${request.dispatchedQuantity} of ${cartons(request.quantity)} to ${request.destination}`
          : cartons(request.quantity),
        request.buyerName && `Buyer: ${request.buyerName}`,
        request.transport && `Transport: ${request.transport}`,
        request.reason && `Reason: ${request.reason}`
      ),
    })),
    action: isSingle ? { label: "Open the request", url: linkTo(first) } : undefined,
    footnote: "Choose which updates you get in Lotbay, under Profile.",
  };
}

function orderItem(request: OperatorRequest, isCancellation: boolean): LetterItem {
  return {
    title: `${request.dispatchId}: ${cartons(request.quantity)} of ${goods(request)}`,
    lines: present(
      // After an outage this mail can follow the one about the cancellation, and must not undo it.
      !isCancellation && request.status !== "pending" && `Already ${request.status}`,
      request.groupId && `One of ${request.groupSize} lines in ${request.groupId}`,
      `SKU: ${request.sku}`,
      `Dispatch on: ${dayjs(request.requestedDispatchDate).format("ddd D MMM YYYY")}`,
      `To: ${present(request.buyerName, request.deliveryAddress).join(", ")}`,
      request.referenceNo && `Reference: ${request.referenceNo}`,
      request.instructions && `Instructions: ${request.instructions}`,
      isCancellation && request.reason && `Note: ${request.reason}`
    ),
  };
}

/** Tells the warehouse of one customer's new, or cancelled, requests. */
export function ordersLetter(
  requests: readonly [OperatorRequest, ...OperatorRequest[]],
  news: "new" | "cancelled"
): Letter {
  const [{ dispatchId, customerName, customerCode }] = requests;
  const isNew = news === "new";
  return {
    subject:
      requests.length === 1
        ? `${isNew ? "New" : "Cancelled"} request ${dispatchId} from ${customerName}`
        : `${requests.length} ${news} requests from ${customerName}`,
    paragraphs: [`${customerName} (${customerCode}) ${isNew ? "asks for" : "has cancelled"}:`],
    items: requests.map((request) => orderItem(request, !isNew)),
    footnote: isNew ? "Answer from your system, or with: lotbay requests export" : undefined,
  };
}

export function shortfallLetter(
  companyName: string,
  batches: { productName: string; sku: string; lotNumber: string; shortfallCartons: number }[]
): Letter {
  return {
    subject: `Stock shortfall for ${companyName}`,
    paragraphs: [
      "Open requests reserve more cartons than your stock report shows. Nothing has been cancelled: correct the count, or reject, cancel or part-dispatch the requests.",
    ],
    items: batches.map((batch) => ({
      title: goods(batch),
      lines: [`SKU: ${batch.sku}`, `Short by ${cartons(batch.shortfallCartons)}`],
    })),
  };
}

export function forgottenPasswordLetter(email: string, companyName: string): Letter {
  return {
    subject: `Forgotten password at ${companyName}`,
    paragraphs: [
      `Someone says that they have forgotten the password of ${email}.`,
      "Check with the person by phone, then send a new invitation from your system, or with: lotbay users invite",
    ],
  };
}

export function deletionAskedLetter(email: string, companyName: string): Letter {
  return {
    subject: `Data deletion request from ${companyName}`,
    paragraphs: [
      `${email} asks for their personal data to be erased. The company's stock records stay.`,
      "Complete it from your system, or find it with: lotbay deletions list",
    ],
  };
}
