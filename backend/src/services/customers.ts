import { found, type Page, type Paging } from "@lotbay/contract";
import type { Customer } from "@lotbay/contract/warehouse";
import type { Transaction } from "sequelize";
import type { WarehouseCaller } from "../auth/callers";
import type { CustomerRow, WarehouseRow } from "../models";
import type { Parts } from "../parts";
import { identityKey } from "./identity";
import { pageById } from "./lists/paging";
import { openTotals } from "./totals";

function present({ id, code, companyName, warehouseId, createdAt }: CustomerRow): Customer {
  return { id, code, companyName, warehouseId, createdAt: createdAt.toISOString() };
}

export async function saveCustomer(
  { db, clock }: Parts,
  transaction: Transaction,
  warehouse: WarehouseCaller,
  { code, companyName }: { code: string; companyName: string }
): Promise<Customer> {
  const where = { warehouseId: warehouse.id, codeKey: identityKey(code) };
  await db.Customer.bulkCreate([{ ...where, code, companyName, createdAt: clock() }], {
    conflictAttributes: ["warehouseId", "codeKey"],
    updateOnDuplicate: ["companyName"],
    transaction,
  });
  const customer = found(await db.Customer.findOne({ where, transaction }));
  await openTotals(db, transaction, customer.id);
  return present(customer);
}

/** Adds a customer, or renames the one with this code. */
export function putCustomer(
  parts: Parts,
  warehouse: WarehouseCaller,
  details: { code: string; companyName: string }
): Promise<Customer> {
  return parts.db.transaction((transaction) =>
    saveCustomer(parts, transaction, warehouse, details)
  );
}

export function listCustomers(
  { db }: Parts,
  warehouse: WarehouseCaller,
  paging: Paging
): Promise<Page<Customer>> {
  return pageById(paging, "ASC", async ({ after, ...window }) => {
    const where = { warehouseId: warehouse.id, ...after };
    return (await db.Customer.findAll({ where, ...window, raw: true })).map(present);
  });
}

export async function customerByCode(
  { db }: Parts,
  warehouse: WarehouseCaller,
  code: string
): Promise<CustomerRow> {
  const customer = await db.Customer.findOne({
    where: { warehouseId: warehouse.id, codeKey: identityKey(code) },
    raw: true,
  });
  return found(customer, "There is no customer with that code");
}

/** One customer or, without a code, all of the warehouse's, by id and in that order. */
export async function customersOf(
  parts: Parts,
  warehouse: WarehouseCaller,
  code?: string
): Promise<Map<string, CustomerRow>> {
  const customers = code
    ? [await customerByCode(parts, warehouse, code)]
    : await parts.db.Customer.findAll({
        where: { warehouseId: warehouse.id },
        order: ["id"],
        raw: true,
      });
  return new Map(customers.map((customer) => [customer.id, customer]));
}

/** The owner of a record that was looked up by id, provided that it is this warehouse's customer. */
export async function withOwner<Row extends { customerId: string }>(
  { db }: Parts,
  warehouse: WarehouseCaller,
  row: Row | null,
  missing: string
): Promise<[Row, CustomerRow]> {
  const record = found(row, missing);
  const where = { id: record.customerId, warehouseId: warehouse.id };
  return [record, found(await db.Customer.findOne({ where, raw: true }), missing)];
}

export async function customerAndWarehouse(
  { db }: Parts,
  customerId: string,
  transaction?: Transaction
): Promise<{ customer: CustomerRow; warehouse: WarehouseRow }> {
  const options = { transaction, raw: true };
  const customer = found(await db.Customer.findOne({ where: { id: customerId }, ...options }));
  const warehouse = await db.Warehouse.findOne({ where: { id: customer.warehouseId }, ...options });
  return { customer, warehouse: found(warehouse) };
}
