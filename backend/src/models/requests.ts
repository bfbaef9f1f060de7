import type { Day, Party, RequestStatus } from "@lotbay/contract";
import type { EventKind } from "@lotbay/contract/warehouse";
import { DataTypes, type Sequelize } from "sequelize";
import { defineTable, serialKey, type Table } from "./table";

export interface ShipmentRequestRow {
  id: string;
  dispatchId: string;
  customerId: string;
  batchId: string;
  userId: string;
  groupId: string | null;
  quantity: number;
  requestedDispatchDate: Day;
  deliveryAddress: string;
  buyerName: string;
  referenceNo: string;
  instructions: string;
  status: RequestStatus;
  createdAt: Date;
  approvedAt: Date | null;
  dispatchedAt: Date | null;
  dispatchedQuantity: number | null;
  destination: string | null;
  transport: string | null;
  reason: string | null;
  cancelledBy: Party | null;
  updatedAt: Date;
}

export interface ActivityEventRow {
  id: string;
  customerId: string;
  warehouseId: string;
  type: EventKind;
  at: Date;
  requestId: string | null;
  batchId: string | null;
  userId: string | null;
  note: string | null;
  shortfallCartons: number | null;
}

export interface NoticeRow {
  eventId: string;
  customerId: string;
  userId: string | null;
  bundle: string;
  dueAt: Date;
  attempts: number;
}

export interface RequestModels {
  ShipmentRequest: Table<ShipmentRequestRow>;
  ActivityEvent: Table<ActivityEventRow>;
  Notice: Table<NoticeRow>;
}

export function defineRequestModels(sequelize: Sequelize): RequestModels {
  const { BIGINT, DATE, DATEONLY, INTEGER, TEXT } = DataTypes;
  return {
    ShipmentRequest: defineTable<ShipmentRequestRow>(sequelize, "shipment_requests", {
      id: serialKey(),
      dispatchId: TEXT,
      customerId: BIGINT,
      batchId: BIGINT,
      userId: BIGINT,
      groupId: TEXT,
      quantity: INTEGER,
      requestedDispatchDate: DATEONLY,
      deliveryAddress: TEXT,
      buyerName: TEXT,
      referenceNo: TEXT,
      instructions: TEXT,
      status: TEXT,
      createdAt: DATE,
      approvedAt: DATE,
      dispatchedAt: DATE,
      dispatchedQuantity: INTEGER,
      destination: TEXT,
      transport: TEXT,
      reason: TEXT,
      cancelledBy: TEXT,
      updatedAt: DATE,
    }),
    ActivityEvent: defineTable<ActivityEventRow>(sequelize, "activity_events", {
      id: serialKey(),
      customerId: BIGINT,
      warehouseId: BIGINT,
      type: TEXT,
      at: DATE,
      requestId: BIGINT,
      batchId: BIGINT,
      userId: BIGINT,
      note: TEXT,
      shortfallCartons: INTEGER,
    }),
    Notice: defineTable<NoticeRow>(sequelize, "notices", {
      eventId: { type: BIGINT, primaryKey: true },
      customerId: BIGINT,
      userId: BIGINT,
      bundle: TEXT,
      dueAt: DATE,
      attempts: INTEGER,
    }),
  };
}
