import sql, { type Sql } from "sql-template-tag";

/** JSON that PostgreSQL wrote. Hot routes send it on as it is, which halves the server's work. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  parse(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export interface JsonRow {
  json: string;
}

/** Turns each row of a SELECT into a `JsonRow`. */
export function asJson(select: Sql): Sql {
  return sql`SELECT row_to_json(item)::text AS json FROM (${select}) item`;
}
