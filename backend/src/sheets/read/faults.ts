import { Refusal } from "@lotbay/contract";

export interface RowFault {
  line: number;
  /** The header as the file spells it. */
  column?: string;
  cause: string;
}

/** Why one cell cannot be read. Not an Error: a bad file can have thousands, and stacks are slow. */
export class Unreadable {
  constructor(readonly cause: string) {}
}

export const EMPTY_CELL = "it is empty. Fill it in on every row.";

const FAULTS_LISTED = 1_000;

export function fileRefusal(cause: string): Refusal {
  return new Refusal("invalid_input", `Nothing was imported. ${cause}`);
}

export function assertNoFaults(faults: RowFault[]): void {
  if (faults.length === 0) return;
  const errors = faults
    .toSorted((one, other) => one.line - other.line)
    .slice(0, FAULTS_LISTED)
    .map(({ line, column, cause }) => ({
      field: column ? `line ${line}, "${column}"` : `line ${line}`,
      message: cause,
    }));
  const lines = errors.map(({ field, message }) => `  ${field}: ${message}`);
  if (faults.length > lines.length) lines.push(`  and ${faults.length - lines.length} more`);
  const detail = ["Nothing was imported. Correct these and try again:", ...lines].join("\n");
  throw new Refusal("invalid_input", detail, { errors });
}
