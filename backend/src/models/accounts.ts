import type { MailPreference } from "@lotbay/contract";
import { DataTypes, type Sequelize } from "sequelize";
import { defineTable, serialKey, textKey, type Table } from "./table";

export interface UserRow {
  id: string;
  customerId: string;
  authSubject: string;
  email: string | null;
  active: boolean;
  passwordHash: string | null;
  wrongCodes: number;
  lockedAt: Date | null;
  mailPreference: MailPreference;
  createdAt: Date;
}

export interface InvitationRow {
  userId: string;
  customerId: string;
  tokenHash: string;
  expiresAt: Date;
}

export interface ChallengeRow {
  idHash: string;
  userId: string;
  customerId: string;
  codeDigest: string;
  wrongTries: number;
  resends: number;
  sentAt: Date;
  expiresAt: Date;
}

export interface SignInRow {
  tokenHash: string;
  userId: string;
  customerId: string;
  createdAt: Date;
  lastUsedAt: Date;
}

export interface PasswordTriesRow {
  emailDigest: string;
  tries: number;
  expiresAt: Date;
}

export interface DeletionRequestRow {
  id: string;
  userId: string;
  customerId: string;
  status: "open" | "done";
  createdAt: Date;
}

export interface ErasedEmailRow {
  emailDigest: string;
}

export interface AccountModels {
  User: Table<UserRow>;
  Invitation: Table<InvitationRow>;
  Challenge: Table<ChallengeRow>;
  SignIn: Table<SignInRow>;
  PasswordTries: Table<PasswordTriesRow>;
  DeletionRequest: Table<DeletionRequestRow>;
  ErasedEmail: Table<ErasedEmailRow>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  const { BIGINT, BOOLEAN, DATE, INTEGER, TEXT, UUID } = DataTypes;
  return {
    User: defineTable<UserRow>(sequelize, "users", {
      id: serialKey(),
      customerId: BIGINT,
      authSubject: UUID,
      email: TEXT,
      active: BOOLEAN,
      passwordHash: TEXT,
      wrongCodes: INTEGER,
      lockedAt: DATE,
      mailPreference: TEXT,
      createdAt: DATE,
    }),
    Invitation: defineTable<InvitationRow>(sequelize, "invitations", {
      userId: { type: BIGINT, primaryKey: true },
      customerId: BIGINT,
      tokenHash: TEXT,
      expiresAt: DATE,
    }),
    Challenge: defineTable<ChallengeRow>(sequelize, "challenges", {
      idHash: textKey(),
      userId: BIGINT,
      customerId: BIGINT,
      codeDigest: TEXT,
      wrongTries: INTEGER,
      resends: INTEGER,
      sentAt: DATE,
      expiresAt: DATE,
    }),
    SignIn: defineTable<SignInRow>(sequelize, "sessions", {
      tokenHash: textKey(),
      userId: BIGINT,
      customerId: BIGINT,
      createdAt: DATE,
      lastUsedAt: DATE,
    }),
    PasswordTries: defineTable<PasswordTriesRow>(sequelize, "password_tries", {
      emailDigest: textKey(),
      tries: INTEGER,
      expiresAt: DATE,
    }),
    DeletionRequest: defineTable<DeletionRequestRow>(sequelize, "deletion_requests", {
      id: serialKey(),
      userId: BIGINT,
      customerId: BIGINT,
      status: TEXT,
      createdAt: DATE,
    }),
    ErasedEmail: defineTable<ErasedEmailRow>(sequelize, "erased_emails", {
      emailDigest: textKey(),
    }),
  };
}
