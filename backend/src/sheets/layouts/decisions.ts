import { LIMITS } from "@lotbay/contract";
import { requiredText, text } from "@lotbay/contract/schemas";
import { dispatchSchema } from "@lotbay/contract/warehouse";
import { z } from "zod";
import { missingColumn } from "../read/columns";
import type { SheetKind } from "../read/table";
import { NUMBER } from "./headers";

const OUTCOME_WORDS = {
  approved: /^(approved?|accept(ed)?)$/i,
  rejected: /^(reject(ed)?|declined?)$/i,
  dispatched: /^(d[ie]spatch(ed)?|ship(ped)?)$/i,
  cancelled: /^cancel(l?ed)?$/i,
};

const decisionRowSchema = z
  .object({
    ...dispatchSchema.partial().shape,
    dispatchId: requiredText(LIMITS.code, "Give the dispatch ID").toUpperCase(),
    reason: text(LIMITS.note).optional(),
    outcome: z
      .string()
      .transform(
        (word) => Object.entries(OUTCOME_WORDS).find(([, words]) => words.test(word))?.[0] ?? word
      )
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
  },
  layout: {
    dispatchId: { kind: "code", required: true, headers: [`(dispatch|request)${NUMBER}`] },
    outcome: { kind: "text", headers: ["outcome|decision|action|new status"] },
    dispatchedAt: {
      kind: "moment",
      headers: ["(outcome|decision|dispatch|dispatched) (time|at)", "dispatched (date|on)"],
      vagueHeaders: ["time|at|when|date time"],
    },
    quantity: {
      kind: "cartons",
      headers: [
        "(dispatched|shipped) (cartons|qty|quantity)",
        "(cartons|qty|quantity) (dispatched|shipped)",
      ],
      vagueHeaders: ["cartons|qty|quantity"],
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
