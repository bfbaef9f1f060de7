/** A workbook's number whose format adds something to it, as `00000` adds zeros to a lot. */
export class FormattedNumber {
  constructor(
    readonly value: number,
    private readonly shown: string
  ) {}

  toString(): string {
    return this.shown;
  }
}

/** Text from any file, or a workbook's typed number or date. Empty is "". */
export type Cell = string | number | FormattedNumber | Date;

/** Stands for a formula whose result the workbook does not hold. */
export const UNCALCULATED = "#FORMULA!";

export interface GridRow {
  line: number;
  cells: Cell[];
  /** The columns in which this row shares a merged cell with the row above. */
  mergedColumns?: number[];
}

export const filledCells = ({ cells }: GridRow): Cell[] => cells.filter((cell) => cell !== "");
