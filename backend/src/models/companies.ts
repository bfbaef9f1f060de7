import type { Day } from "@lotbay/contract";
import { DataTypes, type Sequelize } from "sequelize";
import { defineTable, serialKey, type Table } from "./table";

export interface WarehouseRow {
  id: string;
  code: string;
  codeKey: string;
  name: string;
  email: string;
  phone: string | null;
  timeZone: string;
  currency: string;
  createdAt: Date;
}

export interface ApiKeyRow {
  id: string;
  warehouseId: string;
  keyHash: string;
  label: string;
  ending: string;
  createdAt: Date;
  lastUsedAt: Date | null;
  revokedAt: Date | null;
}

export interface CustomerRow {
  id: string;
  warehouseId: string;
  code: string;
  codeKey: string;
  companyName: string;
  createdAt: Date;
}

export interface InvoiceRow {
  id: string;
  customerId: string;
  number: string;
  numberKey: string;
  amount: string;
  issuedAt: Day;
  paid: boolean;
}

export interface CompanyModels {
  Warehouse: Table<WarehouseRow>;
  ApiKey: Table<ApiKeyRow>;
  Customer: Table<CustomerRow>;
  Invoice: Table<InvoiceRow>;
}

export function defineCompanyModels(sequelize: Sequelize): CompanyModels {
  const { BIGINT, BOOLEAN, DATE, DATEONLY, DECIMAL, TEXT } = DataTypes;
  return {
    Warehouse: defineTable<WarehouseRow>(sequelize, "warehouses", {
      id: serialKey(),
      code: TEXT,
      codeKey: TEXT,
      name: TEXT,
      email: TEXT,
      phone: TEXT,
      timeZone: TEXT,
      currency: TEXT,
      createdAt: DATE,
    }),
    ApiKey: defineTable<ApiKeyRow>(sequelize, "api_keys", {
      id: serialKey(),
      warehouseId: BIGINT,
      keyHash: TEXT,
      label: TEXT,
      ending: TEXT,
      createdAt: DATE,
      lastUsedAt: DATE,
      revokedAt: DATE,
    }),
    Customer: defineTable<CustomerRow>(sequelize, "customers", {
      id: serialKey(),
      warehouseId: BIGINT,
      code: TEXT,
      codeKey: TEXT,
      companyName: TEXT,
      createdAt: DATE,
    }),
    Invoice: defineTable<InvoiceRow>(sequelize, "invoices", {
      id: serialKey(),
      customerId: BIGINT,
      number: TEXT,
      numberKey: TEXT,
      amount: DECIMAL,
      issuedAt: DATEONLY,
      paid: BOOLEAN,
    }),
  };
}
