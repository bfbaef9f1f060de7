import type { Transaction } from "sequelize";
import type { Database } from "../../db/connection";
import type { ReadOptions } from "../../sheets/read/table";

export interface ImportOptions extends ReadOptions {
  dryRun?: boolean;
  /** From 0 to 1. */
  onProgress?: (share: number) => void;
}

/** Runs an import in one transaction. A dry run does all the same work and then takes it back. */
export function wholeOrNothing<Result>(
  db: Database,
  { dryRun }: ImportOptions,
  work: (transaction: Transaction) => Promise<Result>
): Promise<Result> {
  return db.transaction(async (transaction) => {
    if (!dryRun) return work(transaction);
    const trial = await db.sequelize.transaction({ transaction });
    const result = await work(trial);
    await trial.rollback();
    return result;
  });
}
