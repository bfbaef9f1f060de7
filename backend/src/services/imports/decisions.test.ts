import { parse } from "csv-parse/sync";
import { stringify } from "csv-stringify/sync";
import { readFileSync, writeFileSync } from "node:fs";
import { afterAll, expect, test } from "vitest";
import { addCustomer } from "../../../../dev/testing/factories";
import { openWorkbook, scratchSheets } from "../../../../dev/testing/sheets";
import { openTestStage } from "../../../../dev/testing/testStage";

const stage = await openTestStage();
afterAll(stage.close);
const sheets = scratchSheets();

stage.setTime(new Date("2025-07-14T08:00:00Z"));

async function withRequests(count) {
  const user = await addCustomer(stage);
  const batch = await user.addBatch({ lotNumber: "00123" });
  const requests = [];
  while (requests.length < count)
    requests.push(
      await user.request(batch, 10, { deliveryAddress: "Unit 1, Dock 2, Gate 3,\nRiverside" })
    );
  return {
    user,
    batch,
    requests,
    read: async () => (await user.get("/requests")).items.toReversed(),
  };
}

const FILL_IN = {
  async csv(file, answers) {
    const rows = parse(readFileSync(file), { bom: true, columns: true });
    const cast = { date: (at) => at.toLocaleString("en-GB", { timeZone: "UTC" }) };
    writeFileSync(
      file,
      stringify(
        rows.map((row, index) => ({ ...row, ...answers[index] })),
        { header: true, cast }
      )
    );
  },
  async xlsx(file, answers) {
    const workbook = await openWorkbook(readFileSync(file));
    const [sheet] = workbook.worksheets;
    answers.forEach((answer, index) => {
      for (const [header, value] of Object.entries(answer))
        sheet.getCell(index + 2, sheet.getRow(1).values.indexOf(header)).value = value;
    });
    await workbook.xlsx.writeFile(file);
  },
};

const importDecisions = async (file, ...options) =>
  JSON.parse((await stage.lotbay("import", "decisions", file, "--json", ...options)).stdout);

test.each(["xlsx", "csv"])(
  "open requests go out as %s and come back decided, once",
  async (format) => {
    const { user, batch, read } = await withRequests(6);
    const file = sheets.path(format);
    await stage.lotbay("requests", "export", file, "--customer", user.code);
    expect(await importDecisions(file)).toMatchObject({ undecided: 6 });
    await FILL_IN[format](file, [
      {
        Outcome: "Dispatched",
        "Dispatched cartons": 8,
        "Dispatched at": new Date("2025-07-14T14:20Z"),
        Transport: "Truck 4",
      },
      { Outcome: "shipped" },
      { Outcome: "APPROVE" },
      { Outcome: "rejected", Reason: "No slot" },
      { Outcome: "canceled" },
    ]);

    const counts = { dispatched: 2, approved: 1, rejected: 1, cancelled: 1, undecided: 1 };
    expect(await importDecisions(file, "--dry-run")).toMatchObject(counts);
    expect(await importDecisions(file)).toMatchObject(counts);
    expect(await importDecisions(file)).toMatchObject({ dispatched: 0, unchanged: 5 });
    expect(await read()).toMatchObject([
      { dispatchedQuantity: 8, dispatchedAt: "2025-07-14T13:20:00.000Z", transport: "Truck 4" },
      { dispatchedQuantity: 10, approvedAt: expect.any(String) },
      { status: "approved" },
      { status: "rejected", reason: "No slot" },
      { status: "cancelled", cancelledBy: "warehouse" },
      { status: "pending" },
    ]);
    expect(await user.get(`/batches/${batch.id}`)).toMatchObject({
      dispatchedCartons: 18,
      reservedCartons: 20,
    });
  }
);

test.each([
  ["Reason", "rejected,", "a rejection needs a reason"],
  ["Reason", "maybe,", "write approved, rejected, dispatched or cancelled"],
  ["Dispatched cartons", ",8", "filled in, but has no outcome"],
  ["Dispatched cartons", "dispatched,11", "at most the 10 requested"],
  ["Dispatched cartons", "approved,8", "an approval is for all 10"],
  ["Dispatched at", "dispatched,14:20", "give the date too"],
  ["Dispatched at", "dispatched,2025-07-13 14:20", "before the request was made"],
  ["Requested cartons", "dispatched,8", 'under "Dispatched cartons"'],
  ["Loaded qty", "dispatched,8", '--map "Loaded qty=quantity"'],
  ["Status", ",Dispatched", 'write dispatched under "Outcome"'],
])("Outcome and %s of %s stop the whole file", async (header, cells, cause) => {
  const { requests, read } = await withRequests(2);
  const file = sheets.csv(
    `Dispatch ID,Outcome,${header}`,
    `${requests[0].dispatchId},approved,`,
    `${requests[1].dispatchId},${cells}`
  );
  expect((await importDecisions(file)).detail).toContain(cause);
  expect(await read()).toMatchObject([{ status: "pending" }, { status: "pending" }]);
});

test("a request that the customer cancelled meanwhile can be cancelled, but not dispatched", async () => {
  const {
    user,
    requests: [{ id, dispatchId }],
  } = await withRequests(1);
  await user.post(`/requests/${id}/cancel`, {});
  const decide = (outcome) =>
    importDecisions(sheets.csv("Dispatch ID,Status,Outcome", `${dispatchId},pending,${outcome}`));
  expect((await decide("dispatched")).detail).toContain("already cancelled by the customer");
  expect(await decide("cancelled")).toMatchObject({ unchanged: 1 });
  expect(await decide("")).toMatchObject({ undecided: 1 });
});

test("an export does not destroy a sheet that was filled in", async () => {
  const file = sheets.csv("typed by hand");
  expect((await stage.lotbay("requests", "export", file)).stderr).toContain("--overwrite");
  expect(
    (await stage.lotbay("requests", "export", file, "--overwrite", "--customer", "NOBODY")).exitCode
  ).toBe(1);
  expect(readFileSync(file, "utf8")).toBe("typed by hand\n");
});
