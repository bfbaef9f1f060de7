import { Refusal, type FieldFault } from "@lotbay/contract";
import type { Command, Option } from "commander";

/** The API's fields that the command calls something else. */
const OPTION_NAMES: Partial<Record<string, string>> = { dispatchedAt: "at", companyName: "name" };

/** Where to look up what was not found, by the noun in the refusal. */
const LISTS = ["customer", "deletion", "request", "report", "user", "key"];

function adviceFor({ problem: { code, detail } }: Refusal): string | undefined {
  if (code === "dispatch_time_needed") return 'Add --at "YYYY-MM-DD hh:mm", or --at now.';
  if (code === "mail_unavailable") return "Check the mail settings with: lotbay mail test ADDRESS";
  if (code !== "not_found" || /--|lotbay/.test(detail)) return undefined;
  const noun = LISTS.find((one) => detail.includes(one));
  return noun && `See them with: lotbay ${noun}s list`;
}

/** Rewords a refusal that speaks of the API's fields, to speak of this command's options. */
export function inCommandWords(refusal: Refusal, command: Command): Refusal {
  const { code, detail, errors = [] } = refusal.problem;
  const optionFor = (field: string): Option | undefined =>
    command.options.find((option) => option.attributeName() === (OPTION_NAMES[field] ?? field));
  const describe = ({ field, message }: FieldFault): string =>
    [optionFor(field.replace(/\..*/, ""))?.long, message].filter(Boolean).join(": ");

  const isAboutFields = errors.length > 0 && !errors[0]?.field.startsWith("line ");
  const lines = [...(isAboutFields ? errors.map(describe) : [detail]), adviceFor(refusal)];
  const { detail: _detail, ...extras } = refusal.problem;
  return new Refusal(code, lines.filter(Boolean).join("\n"), extras);
}
