import type { FileFormat, Period } from "@lotbay/contract";
import type { fileRoutes } from "@lotbay/contract/schemas";
import type { UserCaller } from "../../auth/callers";
import type { Parts } from "../../parts";
import {
  inventoryDocument,
  requestsDocument,
  statementDocument,
} from "../../services/exports/documents";
import { prepareDownload, type DocumentPlan } from "../../services/exports/download";
import type { Download, Handlers } from "../mount";

const statementName = ({ from, to }: Period): string => `statement-${from}-to-${to}`;

export function fileHandlers(parts: Parts): Handlers<typeof fileRoutes, UserCaller> {
  function download<Query>(
    format: FileFormat,
    plan: (query: Query) => DocumentPlan,
    name: (query: Query) => string
  ) {
    return async ({ caller, query }: { caller: UserCaller; query: Query }): Promise<Download> => ({
      name: `lotbay-${name(query)}`,
      file: await prepareDownload(parts, caller, plan(query), format),
    });
  }

  return {
    batchesCsv: download("csv", inventoryDocument, () => "inventory"),
    batchesXlsx: download("xlsx", inventoryDocument, () => "inventory"),
    requestsCsv: download("csv", requestsDocument, () => "requests"),
    requestsXlsx: download("xlsx", requestsDocument, () => "requests"),
    statementCsv: download("csv", statementDocument, statementName),
    statementXlsx: download("xlsx", statementDocument, statementName),
    statementPdf: download("pdf", statementDocument, statementName),
  };
}
