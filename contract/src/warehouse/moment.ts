import { z } from "zod";
import { dayField } from "../schemas/fields";

const MOMENT =
  /^\d{4}-\d\d-\d\d([T ]([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):?[0-5]\d)?)?$/;
const GIVE_A_TIME = "Give a real time, such as 2027-01-09T14:30:00Z or 2027-01-09 14:30";

/** A time as a warehouse states it. The server places it, since it may need the warehouse's zone. */
export const momentField = z
  .string(GIVE_A_TIME)
  .trim()
  .regex(MOMENT, { error: GIVE_A_TIME, abort: true })
  .refine((moment) => dayField.safeParse(moment.slice(0, 10)).success, GIVE_A_TIME)
  .describe("ISO 8601. Without a zone it is the warehouse's; a date alone is the end of that day.");
