import type { FieldLayout } from "../read/columns";

/** What may follow a noun to make it an identifier: "Lot No", "Item code". */
export const NUMBER = "( no| nr| num| number| code| id| ref)";

const CUSTOMER = "(customer|cust|client|owner|depositor|party|party s|principal|storer)";

export const CUSTOMER_COLUMN: FieldLayout = {
  kind: "code",
  headers: [`${CUSTOMER}${NUMBER}`],
  vagueHeaders: [CUSTOMER, `${CUSTOMER}( full)? name`],
};
