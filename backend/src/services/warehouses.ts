import { Refusal } from "@lotbay/contract";
import type { NewWarehouse } from "@lotbay/contract/warehouse";
import type { WarehouseCaller } from "../auth/callers";
import { isUniqueViolation } from "../db/errors";
import type { Parts } from "../parts";
import { addApiKey } from "./apiKeys";
import { identityKey } from "./identity";

/** Adds a warehouse together with its first API key. */
export async function addWarehouse(
  parts: Parts,
  details: NewWarehouse
): Promise<{ warehouse: WarehouseCaller; apiKey: string }> {
  const row = { ...details, codeKey: identityKey(details.code), createdAt: parts.clock() };
  try {
    return await parts.db.transaction(async (transaction) => {
      const warehouse = (await parts.db.Warehouse.create(row, { transaction })).get();
      const { apiKey } = await addApiKey(parts, warehouse, "First key", transaction);
      return { warehouse, apiKey };
    });
  } catch (error) {
    if (!isUniqueViolation(error)) throw error;
    throw new Refusal("already_exists", `There is already a warehouse ${details.code}`);
  }
}

/** The warehouse with this code or, without a code, the only one. */
export async function chooseWarehouse({ db }: Parts, code?: string): Promise<WarehouseCaller> {
  const all = await db.Warehouse.findAll({ order: ["code"], raw: true });
  const candidates = all.filter(({ codeKey }) => !code || codeKey === identityKey(code));
  if (candidates[0] && candidates.length === 1) return candidates[0];

  const codes = all.map((warehouse) => warehouse.code).join(", ");
  throw new Refusal(
    "not_found",
    all.length === 0
      ? "There is no warehouse yet. Add one with: lotbay warehouses add"
      : `Choose a warehouse with --warehouse: ${codes}`
  );
}
