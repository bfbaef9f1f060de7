import { LIMITS } from "@lotbay/contract";
import { requiredText, text } from "@lotbay/contract/schemas";
import { dispatchSchema } from "@lotbay/contract/warehouse";
import { z } from "zod";
import { headerMatching, mapHint, missingColumn } from "../read/columns";
import { fileRefusal } from "../read/faults";
import type { SheetKind } from "../read/table";
import { NUMBER } from "./headers";

const OUTCOME_WORDS = {
  approved: /^(approved?|accept(ed)?)$/i,
  rejected: /^(reject(ed)?|declined?)$/i,
  dispatched: /^(d[ie]spatch(ed)?|ship(ped)?)$/i,
  cancelled: /^cancel(l?ed)?$/i,
};

const outcomeOf = (word: string): string =>
  Object.entries(OUTCOME_WORDS).find(([, words]) => words.test(word.replace(/\.$/, "")))?.[0] ??
  word.toLowerCase();

const decisionRowSchema = z
  .object({
    ...dispatchSchema.partial().shape,
    dispatchId: requiredText(LIMITS.code, "Give the dispatch ID").toUpperCase(),
    reason: text(LIMITS.note).optional(),
    // Read only to notice a decision that was typed over them.
    status: z.string().transform(outcomeOf).optional(),
    requestedQuantity: z.number().optional(),
    outcome: z
      .string()
      .transform(outcomeOf)
      .pipe(
        z.enum(
          ["approved", "rejected", "dispatched", "cancelled"],
          "write approved, rejected, dispatched or cancelled"
        )
      )
      .optional(),
  })
  .refine((row) => row.outcome ?? !(row.quantity ?? row.dispatchedAt ?? row.reason), {
    path: ["outcome"],
    error: "the row is filled in, but has no outcome",
  })
  .refine((row) => row.outcome !== "rejected" || row.reason, {
    path: ["reason"],
    error: "a rejection needs a reason",
  });

export type DecisionRow = z.output<typeof decisionRowSchema>;

export const decisionSheet: SheetKind<keyof DecisionRow, DecisionRow> = {
  rowSchema: () => decisionRowSchema,
  checkColumns({ chosen, unused, emptyFields }) {
    if (!chosen.outcome && !emptyFields.includes("outcome")) throw missingColumn("outcome", unused);
    // Without its cartons, a part dispatch would be booked as a whole one.
    const cartons = headerMatching(/\b(cartons?|ctns?|cases|qty|quantity)\b/, unused);
    if (cartons && !chosen.quantity) {
      throw fileRefusal(
        `"${cartons}" could be the cartons dispatched. Say so with ${mapHint(cartons, "quantity")}, or use ${mapHint(cartons, "ignore")}.`
      );
    }
  },
  layout: {
    dispatchId: { kind: "code", required: true, headers: [`(dispatch|request)${NUMBER}`] },
    outcome: { kind: "text", headers: ["outcome|decision|action|new status"] },
    dispatchedAt: {
      kind: "moment",
      headers: [
        "(outcome|decision|dispatch|dispatched) (time|at)",
        "(dispatched|shipped) (date|on)",
        "shipped at",
      ],
      vagueHeaders: ["time|at|when|date time", "dispatch date"],
    },
    quantity: {
      kind: "cartons",
      headers: [
        "(dispatch|dispatched|despatched|shipped) (cartons|qty|quantity)",
        "(cartons|qty|quantity) (dispatched|shipped)",
      ],
      vagueHeaders: ["dispatched|shipped|sent", "cartons|qty|quantity"],
    },
    status: { kind: "text", headers: ["status"] },
    requestedQuantity: {
      kind: "cartons",
      headers: [
        "(requested|ordered) (cartons|qty|quantity)",
        "(cartons|qty|quantity) (requested|ordered)",
      ],
    },
    reason: { kind: "text", headers: ["reason"], vagueHeaders: ["notes?|remarks?"] },
    destination: { kind: "text", headers: ["destination"] },
    transport: {
      kind: "text",
      headers: ["transport"],
      vagueHeaders: [`(truck|vehicle|carrier)${NUMBER}?`],
    },
  },
};
