import type { Day } from "@lotbay/contract";
import { DataTypes, type Sequelize } from "sequelize";
import { defineTable, serialKey, type Table } from "./table";

export interface ProductRow {
  id: string;
  customerId: string;
  sku: string;
  skuKey: string;
  name: string;
  sortName: string;
  search: string;
}

export interface BatchRow {
  id: string;
  customerId: string;
  productId: string;
  productName: string;
  sku: string;
  batchKey: string | null;
  lotNumber: string;
  company: string;
  inwardDate: Day;
  expiryDate: Day | null;
  totalCartons: number;
  dispatchedCartons: number;
  reservedCartons: number;
  availableCartons: number;
  shortfallCartons: number;
  reportedAt: Date | null;
}

export interface StockReportRow {
  id: string;
  customerId: string;
  asOf: Date;
  statedAsOf: Date;
  digest: string;
  source: string;
  batchCount: number;
  createdAt: Date;
  withdrawnAt: Date | null;
}

export interface StockModels {
  Product: Table<ProductRow>;
  Batch: Table<BatchRow>;
  StockReport: Table<StockReportRow>;
}

export function defineStockModels(sequelize: Sequelize): StockModels {
  const { BIGINT, DATE, DATEONLY, INTEGER, TEXT } = DataTypes;
  return {
    Product: defineTable<ProductRow>(sequelize, "products", {
      id: serialKey(),
      customerId: BIGINT,
      sku: TEXT,
      skuKey: TEXT,
      name: TEXT,
      sortName: TEXT,
      search: TEXT,
    }),
    Batch: defineTable<BatchRow>(sequelize, "batches", {
      id: serialKey(),
      customerId: BIGINT,
      productId: BIGINT,
      productName: TEXT,
      sku: TEXT,
      batchKey: TEXT,
      lotNumber: TEXT,
      company: TEXT,
      inwardDate: DATEONLY,
      expiryDate: DATEONLY,
      totalCartons: INTEGER,
      dispatchedCartons: INTEGER,
      reservedCartons: INTEGER,
      availableCartons: INTEGER,
      shortfallCartons: INTEGER,
      reportedAt: DATE,
    }),
    StockReport: defineTable<StockReportRow>(sequelize, "stock_reports", {
      id: serialKey(),
      customerId: BIGINT,
      asOf: DATE,
      statedAsOf: DATE,
      digest: TEXT,
      source: TEXT,
      batchCount: INTEGER,
      createdAt: DATE,
      withdrawnAt: DATE,
    }),
  };
}
