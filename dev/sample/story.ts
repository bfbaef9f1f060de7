import { addDays, type Batch, type Page, type ShipmentRequest } from "@lotbay/contract";
import { succeeded, type Company, type Stage } from "../stage";
import { BUYERS, DAIRY, GROCERIES, type SampleProduct } from "./catalogue";
import { seededDice } from "./dice";
import { HARBOUR, MEADOW, NEWLEAF } from "./people";

const DAYS_OF_HISTORY = 200;
const HOUR_MS = 3_600_000;

type Fate = "pending" | "approved" | "dispatched" | "short" | "rejected" | "cancelled" | "dropped";

/** The last days are set, so that every status is on the first screens. */
const RECENT_FATES: Fate[][] = [
  ["short", "approved", "pending", "pending"],
  ["cancelled", "rejected", "approved", "pending"],
  ["dispatched", "pending"],
  ["dispatched"],
  ["approved"],
];

/** Plays some months in the life of a warehouse, up to now. It is the same story on every run. */
export async function playSampleStory(stage: Stage): Promise<void> {
  const dice = seededDice(1);
  const end = stage.now().getTime();
  const today = (): string => stage.now().toISOString().slice(0, 10);
  const wait = (minutes: number): void =>
    stage.setTime(new Date(stage.now().getTime() + minutes * 60_000));
  const tokens = new Map<Company, string>();
  let lotCount = 0;

  async function receive({ code }: Company, products: SampleProduct[]): Promise<void> {
    const rows = products.map(({ shelfLife, ...product }) => ({
      ...product,
      lotNumber: `${product.productName
        .match(/\b[A-Z]/g)
        ?.slice(0, 2)
        .join("")}-${2_400 + 3 * ++lotCount}`,
      inwardDate: today(),
      expiryDate: shelfLife ? addDays(today(), shelfLife) : null,
      totalCartons: dice.between(3, 20) * 10,
    }));
    await stage.reportStock(code, rows);
  }

  async function ship(company: Company, fate: Fate): Promise<void> {
    const token = tokens.get(company);
    const query = { stock: "in", order: "oldest", limit: 60 };
    const batch = dice.pick(
      succeeded(await stage.call<Page<Batch>>("GET", "/batches", { token, query })).items
    );
    const quantity = Math.min(batch.availableCartons, dice.between(1, 12) * 10);
    const body = {
      ...dice.pick(BUYERS),
      batchId: batch.id,
      quantity,
      requestedDispatchDate: addDays(today(), fate === "dispatched" || fate === "short" ? 0 : 2),
      timeZone: "UTC",
      referenceNo: `PO-${dice.between(88_000, 88_999)}`,
    };
    wait(dice.between(5, 25));
    const { id, dispatchId } = succeeded(
      await stage.call<ShipmentRequest>("POST", "/requests", { token, body })
    );
    if (fate === "pending") return;

    wait(dice.between(5, 25));
    if (fate === "rejected") {
      return stage.act(dispatchId, "reject", {
        reason: "No loading slot is free that day. Please ask for a later date.",
      });
    }
    if (fate === "cancelled") {
      return void succeeded(
        await stage.call("POST", `/requests/${id}/cancel`, {
          token,
          body: { note: "Plan changed" },
        })
      );
    }
    await stage.act(dispatchId, "approve");
    if (fate === "approved") return;

    wait(dice.between(20, 60));
    if (fate === "dropped")
      return stage.act(dispatchId, "cancel", { note: "The buyer's truck did not come." });
    await stage.act(dispatchId, "dispatch", {
      quantity: fate === "short" ? Math.ceil(quantity * 0.8) : quantity,
      transport: `Truck ${dice.between(4_400, 4_499)}, docket ${dice.between(20_000, 21_999)}`,
    });
  }

  function usualFate(): Fate {
    const rare: Fate[] = ["short", "short", "rejected", "cancelled", "dropped"];
    return rare[dice.between(0, 50)] ?? "dispatched";
  }

  for (let daysAgo = DAYS_OF_HISTORY; daysAgo >= 0; daysAgo--) {
    stage.setTime(new Date(end - (daysAgo * 24 + 4) * HOUR_MS));
    // Sign-ins expire, as they do for real people.
    if (daysAgo % 10 === 0) {
      for (const company of [HARBOUR, MEADOW]) tokens.set(company, await stage.addCompany(company));
    }
    if (daysAgo === DAYS_OF_HISTORY) await receive(HARBOUR, GROCERIES);
    else if (daysAgo % 7 === 0)
      await receive(
        HARBOUR,
        [1, 2, 3, 4].map(() => dice.pick(GROCERIES))
      );
    if (daysAgo % 50 === 0) await receive(MEADOW, DAIRY);
    if (daysAgo % 20 === 10) await ship(MEADOW, usualFate());
    for (const fate of RECENT_FATES[daysAgo] ?? (daysAgo % 7 < 5 ? [usualFate()] : []))
      await ship(HARBOUR, fate);
    if (daysAgo % 14 === 3) {
      const amount = `${dice.between(850, 2_400)}.${dice.pick(["00", "25", "50", "80"])}`;
      const invoice = {
        number: `INV-${2_300 - daysAgo}`,
        amount,
        issuedAt: today(),
        paid: daysAgo > 28,
      };
      await stage.putInvoices(HARBOUR.code, [invoice]);
    }
  }
  await stage.addCompany(NEWLEAF);
  stage.setTime(new Date());
}
