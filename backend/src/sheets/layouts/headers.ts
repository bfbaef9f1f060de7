import type { FieldLayout } from "../read/columns";

/** What may follow a noun to make it an identifier: "Lot No", "Item code". */
export const NUMBER = "( no| nr| num| number| code| id| ref)";

export const CUSTOMER_COLUMN: FieldLayout = {
  kind: "code",
  headers: [`(customer|client|owner|depositor|party|storer)${NUMBER}`],
  vagueHeaders: ["(customer|client|owner|depositor|party|storer)( name)?"],
};
