import { button, dialog, field, heading, openSignedIn, radio, words } from "./support/app";
import { expect, test } from "./support/fixtures";

/** Counts, in the page itself, the taps from now on and the fields that are typed in. */
async function countSteps(page) {
  const steps = await page.evaluateHandle(() => {
    const counted = { taps: 0, typedIn: new Set() };
    addEventListener("pointerdown", () => counted.taps++, true);
    addEventListener("input", ({ target }) => counted.typedIn.add(target.ariaLabel), true);
    return counted;
  });
  return () => steps.evaluate(({ taps, typedIn }) => ({ taps, typedIn: [...typedIn] }));
}

const CORNER = {
  buyerName: "Corner Market",
  deliveryAddress: "18 Mill Road, Unit 4",
  instructions: "Before noon",
};
const pending = async (user) =>
  (await user.get("/requests", { status: "pending" })).items.reverse();

async function shipped(stage, user, batch, requested, dispatched) {
  const request = await user.approved(batch, requested, { ...CORNER, referenceNo: "PO-1" });
  await stage.act(request.dispatchId, "dispatch", {
    quantity: dispatched,
    transport: "Truck 4471",
  });
  return request;
}

for (const isEmpty of [false, true]) {
  test(`repeating a shipment from ${isEmpty ? "an empty batch takes 4" : "a stocked batch takes 3"} taps`, async ({
    page,
    stage,
    user,
  }) => {
    const batch = await user.addBatch({ totalCartons: isEmpty ? 20 : 100 });
    await user.addBatch({ inwardDate: "2026-06-01" });
    const oldest = await user.addBatch({ inwardDate: "2026-01-01" });
    await shipped(stage, user, batch, 20, 20);
    await openSignedIn(page, user, "/requests");
    await radio(page, "Past (1)").tap();

    const steps = await countSteps(page);
    await button(page, /DSP-/).tap();
    await button(page, "Request again").tap();
    if (isEmpty) await button(page, `Use lot ${oldest.lotNumber}`).tap();
    await button(page, "Request 20 cartons").tap();
    await expect(words(page, "sent to the warehouse")).toBeVisible();

    expect(await steps()).toEqual({ taps: isEmpty ? 4 : 3, typedIn: [] });
    expect(await pending(user)).toMatchObject([
      { ...CORNER, referenceNo: "", quantity: 20, batchId: (isEmpty ? oldest : batch).id },
    ]);
  });
}

test("250 cartons over three lots, to a known buyer, take 7 taps", async ({
  page,
  stage,
  user,
}) => {
  await shipped(stage, user, await user.addBatch({ productName: "Peas" }), 1, 1);
  for (const month of [3, 1, 4, 2])
    await user.addBatch({ lotNumber: `M${month}`, inwardDate: `2026-0${month}-01` });
  await openSignedIn(page, user);
  await expect(heading(page, "Dashboard")).toBeVisible();

  const steps = await countSteps(page);
  await button(page, "New request").tap();
  await button(page, /Ask by product/).tap();
  await dialog(page).getByRole("searchbox").tap();
  await page.keyboard.type("basm");
  await expect(button(dialog(page), /Peas/)).toBeHidden();
  await button(dialog(page), /Basmati/).tap();
  await expect(field(page, "Cartons of this product")).toBeFocused();
  await page.keyboard.type("250");
  await button(page, "Use 3 batches").tap();
  await radio(page, "Corner Market").tap();
  await button(page, "Request 250 cartons").tap();
  await expect(words(page, /Also in GRP-\d+/)).toBeVisible();

  expect(await steps()).toEqual({
    taps: 7,
    typedIn: ["Search product", "Cartons of this product"],
  });
  expect(await pending(user)).toMatchObject([
    { ...CORNER, lotNumber: "M1", quantity: 100 },
    { ...CORNER, lotNumber: "M2", quantity: 100 },
    { ...CORNER, lotNumber: "M3", quantity: 50 },
  ]);
});

test("the rest of a short dispatch keeps its reference, and its summary can be copied", async ({
  page,
  context,
  stage,
  user,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const { id } = await shipped(stage, user, await user.addBatch(), 10, 8);
  await openSignedIn(page, user, `/requests/${id}`);
  await button(page, "Copy summary").tap();
  await expect(words(page, "Summary copied.")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Dispatched\n8 cartons of Basmati.*To: Corner Market.*Truck 4471$/s
  );

  await button(page, "Request the other 2").tap();
  await button(page, "Request 2 cartons").tap();
  await expect
    .poll(() => pending(user))
    .toMatchObject([{ ...CORNER, referenceNo: "PO-1", quantity: 2 }]);
});

test("typing finds a past buyer, and picking one never overwrites what was typed", async ({
  page,
  user,
}) => {
  const batch = await user.addBatch();
  await user.request(batch, 1, CORNER);
  for (const letter of "ABCD")
    await user.request(batch, 1, { buyerName: `Shop ${letter}`, instructions: `Door ${letter}` });
  await openSignedIn(page, user, "/requests/new");

  await field(page, "Delivery address").fill("The new depot");
  await radio(page, "Shop D").tap();
  await expect(field(page, "Special instructions")).toHaveValue("Door D");
  await field(page, "Buyer").fill("corn");
  await radio(page, "Corner Market").tap();
  await expect(field(page, "Buyer")).toHaveValue("Corner Market");
  await expect(field(page, "Special instructions")).toHaveValue("Before noon");
  await expect(field(page, "Delivery address")).toHaveValue("The new depot");
});

test("when stock changed, the short line says what remains and the form stays", async ({
  page,
  user,
}) => {
  const rice = await user.addBatch();
  const peas = await user.addBatch({ productName: "Peas", expiryDate: "2020-01-01" });
  await openSignedIn(page, user, `/requests/new?batch=${rice.id}`);
  await field(page, "Cartons").fill("5");
  await button(page, "Add another batch").tap();
  await button(dialog(page), /Peas .* Expired 1 Jan 2020/).tap();
  await button(page, "Use all, line 2").tap();
  await expect(words(page, "past its expiry date")).toBeVisible();
  await field(page, "Delivery address").fill("18 Mill Road");
  await user.approved(peas, 60);

  await button(page, "Request 105 cartons").tap();
  await expect(field(page, "Cartons, line 2")).toHaveAttribute("aria-invalid", "true");
  await expect(words(page, "Only 40 cartons remain").first()).toBeVisible();
  expect(await pending(user)).toEqual([]);
  await button(page, "Remove line 1").tap();
  await button(page, "Use all").tap();
  await button(page, "Request 40 cartons").tap();
  await expect.poll(() => pending(user)).toMatchObject([{ productName: "Peas", quantity: 40 }]);
});

test("a proposal passes over lots that the form already has", async ({ page, user }) => {
  const oldest = await user.addBatch({ inwardDate: "2026-01-01" });
  const { lotNumber } = await user.addBatch();
  await openSignedIn(page, user, `/requests/new?product=${oldest.productId}`);
  await field(page, "Cartons of this product").fill("100");
  await button(page, "Use 1 batch").tap();
  await button(page, "Add another batch").tap();
  await dialog(page).getByRole("tab", { name: "By product" }).tap();
  await button(dialog(page), /200 available/).tap();
  await field(page, "Cartons of this product").fill("50");
  await expect(dialog(page)).toContainText(`50 cartonsLot ${lotNumber}`);
});
