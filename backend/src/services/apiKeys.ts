import { found, Refusal } from "@lotbay/contract";
import dayjs from "dayjs";
import type { Transaction } from "sequelize";
import sql from "sql-template-tag";
import type { WarehouseCaller } from "../auth/callers";
import { newSecret, sha256 } from "../auth/secrets";
import { rowId } from "../db/sql";
import type { ApiKeyRow } from "../models";
import type { Parts } from "../parts";

export type KeySummary = Omit<ApiKeyRow, "keyHash" | "warehouseId">;

function summarize({ id, label, ending, createdAt, lastUsedAt, revokedAt }: ApiKeyRow): KeySummary {
  return { id, label, ending, createdAt, lastUsedAt, revokedAt };
}

/** The key itself is in this answer and nowhere else. */
export async function addApiKey(
  { db, clock }: Parts,
  warehouse: WarehouseCaller,
  label: string,
  transaction?: Transaction
): Promise<KeySummary & { apiKey: string }> {
  const apiKey = `lotbay_${newSecret()}`;
  const key = await db.ApiKey.create(
    {
      warehouseId: warehouse.id,
      keyHash: sha256(apiKey),
      label,
      ending: apiKey.slice(-4),
      createdAt: clock(),
    },
    { transaction }
  );
  return { ...summarize(key), apiKey };
}

export async function listApiKeys(
  { db }: Parts,
  warehouse: WarehouseCaller
): Promise<KeySummary[]> {
  const keys = await db.ApiKey.findAll({ where: { warehouseId: warehouse.id }, order: ["id"] });
  return keys.map(summarize);
}

export async function revokeApiKey(
  { db, clock }: Parts,
  warehouse: WarehouseCaller,
  id: string
): Promise<KeySummary> {
  const where = { id: rowId(id), warehouseId: warehouse.id };
  const key = found(await db.ApiKey.findOne({ where }), "There is no such key");
  return summarize(await key.update({ revokedAt: key.revokedAt ?? clock() }));
}

export async function identifyWarehouse(
  { db, clock }: Parts,
  apiKey: string
): Promise<WarehouseCaller & { keyId: string }> {
  const [caller] = await db.prepared<WarehouseCaller & { keyId: string; usedAt: Date | null }>(sql`
    SELECT w.id, w.code, w.name, w.email, w.time_zone AS "timeZone", w.currency,
      k.id AS "keyId", k.last_used_at AS "usedAt"
    FROM api_keys k JOIN warehouses w ON w.id = k.warehouse_id
    WHERE k.key_hash = ${sha256(apiKey)} AND k.revoked_at IS NULL`);
  if (!caller) throw new Refusal("invalid_api_key");

  const now = clock();
  if (!caller.usedAt || dayjs(now).diff(caller.usedAt, "minute") >= 1) {
    await db.ApiKey.update({ lastUsedAt: now }, { where: { id: caller.keyId } });
  }
  return caller;
}
