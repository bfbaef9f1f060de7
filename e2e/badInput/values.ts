import fc from "fast-check";

/** Text that no field takes. */
export const unstorableText = fc.constantFrom("a\0b", "a\u001b[2Jb", "x".repeat(20_000));

/** Text that suits some fields, and may trip the code behind the others. */
export const awkwardText = fc.oneof(
  fc.constantFrom(
    "",
    " ",
    "-1",
    "0",
    "1.5",
    "1e21",
    "NaN",
    "2147483648",
    "9".repeat(18),
    "9".repeat(19)
  ),
  fc.constantFrom(
    "2026-02-30",
    "0000-00-00",
    "0001-01-01",
    "1900-01-01",
    "2999-12-31",
    "9999-12-31"
  ),
  fc.constantFrom(
    "1900-01-01 00:00",
    "2026-03-29 01:30",
    "2026-07-01T23:59:60Z",
    "2026-07-01 25:00"
  ),
  fc.constantFrom(
    "$1",
    "$$",
    "$x",
    ":id",
    "?",
    "%",
    "\\",
    "'",
    '"',
    "{a,b}",
    "__proto__",
    "constructor"
  ),
  fc.string({ unit: "binary", maxLength: 20 }),
  fc.string({ unit: "binary", minLength: 100, maxLength: 100 })
);

export const STACK_TRACE = /\bat .*:\d+:\d+|node_modules|Sequelize/;
