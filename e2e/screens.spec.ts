import { addCustomer, advance } from "../dev/testing/factories";
import {
  button,
  dialog,
  enterPassword,
  field,
  heading,
  openSignedIn,
  radio,
  tab,
  words,
} from "./support/app";
import { expect, test } from "./support/fixtures";
import { inspect } from "./support/inspect";

test.use({ contextOptions: { reducedMotion: "reduce" } });

/** Waits for what marks a state, then inspects it. */
async function see(page, name, mark, options) {
  await expect(
    (typeof mark === "object" && "first" in mark ? mark : words(page, mark)).first()
  ).toBeVisible();
  await inspect(page, name, options);
}

async function closeSheet(page) {
  await button(dialog(page), "Close").click();
  await expect(dialog(page)).toBeHidden();
}

for (const colorScheme of ["light", "dark"] as const) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test("signing in", async ({ page, user }) => {
      await page.goto("/");
      await see(page, "sign-in", "No account? Ask your warehouse operator");
      await button(page, "Sign in").click();
      await see(page, "sign-in-invalid", "Enter your email");
      await enterPassword(page, { ...user, password: "wrong" });
      await see(page, "sign-in-refused", "Wrong email or password");
      await enterPassword(page, user);
      await field(page, "6-digit code").fill("0471");
      await see(page, "code", /Code expires in/);
      await button(page, "Back").click();
      await button(page, "Forgot your password?").click();
      await see(page, "forgot-password", "Tell my warehouse");
      await page.goto("/set-password#token=abc");
      await see(page, "set-password", "Set your password");
      await page.goto("/no/such/page");
      await see(page, "no-such-page", "There is nothing here.");
    });

    test("stock", async ({ page, harbour, isMobile }) => {
      await openSignedIn(page, harbour);
      await see(page, "dashboard", "Recent activity");
      await tab(page, "Inventory").click();
      await see(page, "inventory", button(page, /Available/));
      await button(page, "Dates").click();
      await see(page, "inventory-dates", "Last 30 days");
      await button(page, "Pick dates").click();
      await button(dialog(page), "5").click();
      await button(dialog(page), "14").click();
      await see(page, "inventory-calendar", /5 .* – 14/);
      await closeSheet(page);
      await page.getByRole("searchbox").fill("saffron");
      await see(page, "inventory-no-match", "No batches match.");
      await button(page, "Clear filters").click();
      await tab(page, "By product").click();
      await see(page, "products", "Arborio Rice");
      await button(page, /Basmati/).click();
      await see(page, "product", "Batches, newest first");

      const [{ batchId }] = (await harbour.get("/requests", { status: "approved" })).items;
      await page.goto(isMobile ? `/batches/${batchId}` : `/inventory?open=${batchId}`);
      await see(page, "batch", "Requests for this batch");
      await button(page, "Stock movements").click();
      await see(page, "movements", "Received");
    });

    test("requests", async ({ page, harbour, isMobile }) => {
      await openSignedIn(page, harbour, "/requests");
      await see(page, "requests", /DSP-/);
      await button(page, "Filter").click();
      await see(page, "requests-filter", "Any status");
      await radio(page, "Dispatched").click();
      await expect(dialog(page)).toBeHidden();
      await see(page, "requests-past", button(page, /DSP-/));

      for (const status of ["dispatched", "rejected", "cancelled", "approved", "pending"]) {
        const [request] = (await harbour.get("/requests", { status })).items;
        await page.goto(isMobile ? `/requests/${request.id}` : `/requests?open=${request.id}`);
        await see(page, `request-${status}`, "Raised by");
      }
      await button(page, "Cancel request").click();
      await field(page, "Note for the warehouse").fill("Plan changed");
      await see(page, "cancel", "Keep it");
    });

    test("the form", async ({ page, harbour }) => {
      await openSignedIn(page, harbour, "/requests/new");
      await button(page, "Send request").click();
      await see(page, "form-invalid", "Choose what to ship");
      await button(page, /Choose a batch/).click();
      await see(page, "picker", button(dialog(page), /available/));
      await dialog(page).getByRole("searchbox").fill("basmati");
      await button(dialog(page), /Basmati/)
        .first()
        .click();
      await expect(dialog(page)).toBeHidden();
      await field(page, "Cartons").fill("10");
      await page.getByRole("group", { name: "Past buyers" }).getByRole("radio").first().click();
      await see(page, "form", "Request 10 cartons");
      await button(page, "Pick a date").click();
      await see(page, "form-calendar", button(dialog(page), "28"));
      await closeSheet(page);

      await button(page, "Change batch").click();
      await tab(dialog(page), "By product").click();
      await button(dialog(page), /Basmati/).click();
      await field(page, "Cartons of this product").fill("250");
      await see(page, "proposal", /Use \d batches/);
      await button(page, /Use \d batches/).click();
      await expect(dialog(page)).toBeHidden();
      await field(page, "Cartons, line 1").fill("999");
      await see(page, "form-lines", /Only \d+ cartons remain/);
      await button(page, "Close").click();
      await see(page, "form-leave", "Discard this request?");
    });

    test("month end and profile", async ({ page, harbour }) => {
      await openSignedIn(page, harbour, "/statement");
      await radio(page, "Last month").click();
      await see(page, "statement", /on hand on/);
      await button(page, "Export").click();
      await see(page, "export", "Excel (XLSX)");
      await closeSheet(page);
      await button(page, /Arborio/).click();
      await see(page, "statement-product", "By batch");
      await page.goto("/invoices");
      await see(page, "invoices", "unpaid in all");

      await page.goto("/profile");
      await see(page, "profile", harbour.email);
      await button(page, /Email updates/).click();
      await see(page, "mail-updates", radio(page, /Important/));
      await closeSheet(page);
      await button(page, "Request data deletion").click();
      await see(page, "deletion", "Not now");
      await closeSheet(page);
      await button(page, "Change password").click();
      await see(page, "change-password", "Current password");
    });

    test("empty, loading, failed and missing", async ({ page, user }) => {
      await openSignedIn(page, user);
      await see(page, "empty-dashboard", "No stock recorded yet");
      await tab(page, "Inventory").click();
      await see(page, "empty-inventory", "No batches match.");
      await tab(page, "Requests").click();
      await see(page, "empty-requests", "No ongoing requests.");
      await page.goto("/statement");
      await see(page, "empty-statement", "No stock in this period.");
      await page.goto("/requests/999999");
      await see(page, "missing-request", "There is nothing here.");

      const held = new Promise((resolve) => page.route("**/api/invoices", resolve, { times: 1 }));
      await page.goto("/invoices");
      await see(page, "loading", heading(page, "Invoices"), { isLoading: true });
      await (await held).fulfill({ status: 500 });
      await see(page, "failed", "That did not load.");
      await button(page, "Try again").click();
      await see(page, "empty-invoices", "No invoices yet.");
    });

    test("refreshing, loading more and offline", async ({ page, context, harbour }) => {
      await openSignedIn(page, harbour, "/inventory");
      await button(page, /Available/)
        .first()
        .hover();
      await page.route("**/api/batches?*", () => undefined);
      await page.mouse.wheel(0, 9_000);
      await see(page, "loading-more", page.getByRole("progressbar", { name: "Loading more" }), {
        isLoading: true,
      });
      await page.mouse.wheel(0, -9_000);
      await button(page, "Refresh").click();
      await see(page, "refreshing", page.locator("[aria-busy=true]"));

      await page.unrouteAll();
      await context.setOffline(true);
      await see(page, "offline", /Offline\. Last updated/);
      await page.getByRole("searchbox").fill("rice");
      await see(page, "offline-search", "Searching needs a connection.");
    });

    test("a crash, and the way back", async ({ page, user, faults }) => {
      await page.route("**/api/dashboard", (route) => route.fulfill({ json: {} }), { times: 1 });
      await openSignedIn(page, user);
      await see(page, "crash", "Something went wrong.");
      expect(faults.splice(0).join()).toContain("TypeError");
      await button(page, "Start again").click();
      await expect(words(page, "Recent activity")).toBeVisible();
    });
  });
}

for (const textSize of [100, 200]) {
  test.describe(`320 px, text at ${textSize}`, { tag: "@narrow" }, () => {
    test.use({ viewport: { width: 320, height: 720 } });

    test("long names, other scripts and seven digits", async ({ page, stage }) => {
      stage.setTime(new Date(Date.now() - 5 * 86_400_000));
      const user = await addCustomer(stage, {
        companyName: "Großhandelsgesellschaft für Tiefkühlprodukte und Söhne",
      });
      const productName = "Чай зелёный 静岡の緑茶 شاي أخضر Extraordinarilylongproductname 250 g";
      const lotNumber = "LOT-2026-0000000000-ABCDEFGHIJKLMNOP";
      const batch = await user.addBatch({
        productName,
        lotNumber,
        totalCartons: 9_876_543,
        dispatchedCartons: 2_345_678,
      });
      const request = await user.request(batch, 1_234_567, {
        buyerName: "The Very Long Named Cooperative Wholesale Society of the North",
      });
      await stage.putInvoices(user.code, [
        {
          number: "INV/2026-27/000000123",
          amount: "1234567.89",
          issuedAt: "2026-12-01",
          paid: false,
        },
      ]);
      advance(stage, 5 * 86_400);

      await page.addInitScript(
        (size) =>
          addEventListener(
            "DOMContentLoaded",
            () => (document.documentElement.style.fontSize = `${size}%`)
          ),
        textSize
      );
      await page.goto("/");
      await see(page, "sign-in", "Forgot your password?");
      await openSignedIn(page, user);
      await see(page, "dashboard", "6,296,298");
      for (const [name, path, mark] of [
        ["inventory", "/inventory", "9,876,543"],
        ["batch", `/batches/${batch.id}`, request.dispatchId],
        ["requests", "/requests", "Overdue"],
        ["request", `/requests/${request.id}`, "Raised by"],
        ["form", `/requests/new?again=${request.id}`, "Remaining: 6,296,298 cartons"],
        ["statement", "/statement", "Stock by age"],
        ["invoices", "/invoices", "£1,234,567.89"],
        ["profile", "/profile", user.email],
      ]) {
        await page.goto(path);
        await see(page, name, mark);
      }
    });
  });
}
