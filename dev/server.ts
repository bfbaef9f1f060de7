import allowOrigins from "cors";
import express from "express";
import { networkInterfaces } from "node:os";
import { buildApp } from "../backend/src/app";
import { readSettings } from "../backend/src/config";
import { openDatabase } from "../backend/src/db/connection";
import { openLog } from "../backend/src/log";
import { createSmtpMailer } from "../backend/src/mail/mailer";
import { serve } from "../backend/src/serve";
import { prepareDevDatabase } from "./database";
import { API_PORT, APP_PORT, localEnvironment, openTerminalInbox } from "./settings";

const databaseUrl = await prepareDevDatabase();
const inbox = await openTerminalInbox();
// On every interface and unencrypted, so that a phone on the same network can reach it.
const settings = {
  ...readSettings(localEnvironment(databaseUrl, inbox)),
  host: "0.0.0.0",
  port: API_PORT,
};
const parts = {
  settings,
  db: openDatabase(databaseUrl),
  mailer: createSmtpMailer(settings),
  log: openLog("error", process.stderr),
  clock: () => new Date(),
};

const ownAddresses = Object.values(networkInterfaces()).flatMap((links = []) =>
  links.map(({ address }) => address)
);
const origin = ["localhost", ...ownAddresses].map((host) => `http://${host}:${APP_PORT}`);
await serve(parts, express().use(allowOrigins({ origin, maxAge: 600 }), buildApp(parts)));
