import { found, type Batch, type ShipmentRequest } from "@lotbay/contract";
import { succeeded } from "../stage";
import { at, openDesk } from "../testing/desk";
import { addCustomer } from "../testing/factories";
import type { TestStage } from "../testing/testStage";

/** A short story that leaves a record of every kind that a release can store. */
export async function playReleaseStory(stage: TestStage): Promise<void> {
  const other = await openDesk(stage);
  await other.report("2026-07-01", { productName: "Milk 1%", lotNumber: "", onHandCartons: 12 });
  await other.request(await other.batch(), 2);

  const desk = await openDesk(stage);
  const rice = { sku: "R-5", lotNumber: "0071", batchKey: "K1", company: "Golden Field" };
  const cream = { productName: "Crème fraîche", expiryDate: "2026-09-01" };
  await desk.report(
    "2026-06-30",
    { ...rice, inwardDate: "2026-03-01", totalCartons: 200, dispatchedCartons: 20 },
    { ...cream, onHandCartons: 50 }
  );
  await desk.withdraw(await desk.report("2026-07-05", { ...rice, onHandCartons: 1 }));
  const [newer, older] = await desk.all<Batch>("/batches");
  const [creamBatch, riceBatch] = [found(newer), found(older)];

  const leaver = await addCustomer(stage, { code: desk.code });
  await stage.act((await leaver.request(riceBatch, 5)).dispatchId, "reject", { reason: "No slot" });
  const deletion = succeeded(await leaver.post<{ id: string }>("/deletion-requests"));
  succeeded(await stage.operator("POST", `/deletion-requests/${deletion.id}/complete`));

  const { id } = await desk.request(riceBatch, 6);
  succeeded(await desk.post(`/requests/${id}/cancel`, { note: "Plan changed" }));
  await stage.act((await desk.approved(riceBatch, 7)).dispatchId, "cancel");
  await desk.approved(riceBatch, 9);
  const truck = desk.delivery({
    buyerName: "O'Neill's Café",
    referenceNo: "PO-7",
    instructions: "Gate 2\nRing first",
    lines: [
      { batchId: riceBatch.id, quantity: 10 },
      { batchId: creamBatch.id, quantity: 30 },
    ],
  });
  const { items } = succeeded(
    await desk.post<{ items: ShipmentRequest[] }>("/request-groups", truck, "form-1")
  );
  await stage.deliverAfter(4 * 3_600);

  await desk.report(at("10:00"), { ...rice, onHandCartons: 160 }, { ...cream, totalCartons: 20 });
  const booking = { quantity: 8, transport: "Truck 4", dispatchedAt: at("09:00") };
  const { dispatchId } = found(items[0]);
  await stage.act(dispatchId, "approve");
  await stage.act(dispatchId, "dispatch", booking);
  await stage.putInvoices(desk.code, [
    { number: "INV-1", amount: "1250.50", issuedAt: "2026-06-30", paid: true },
    { number: "INV-2", amount: "0.125", issuedAt: "2026-07-14", paid: false },
  ]);
  succeeded(await desk.post("/deletion-requests"));
}
