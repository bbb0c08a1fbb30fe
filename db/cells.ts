import type { SQLiteColumn } from "drizzle-orm/sqlite-core";
import type { Session } from "@/db/database";
import type { SqlValue } from "@/db/driver";

type Column = Pick<SQLiteColumn, "name" | "columnType">;

// JSON would round a real to 15 digits, where `quote` gives as many as it takes.
const asJson = ({ name, columnType }: Column) =>
  columnType === "SQLiteReal" ? `json(lower(quote("${name}")))` : `"${name}"`;

/**
 * Reads these columns of the rows that a clause selects, in its order. They leave SQLite as one
 * JSON text, which in a browser takes less than half the time of handing them over cell by cell.
 */
export function cellReader(table: string, columns: readonly Column[]) {
  const names = columns.map(({ name }) => `"${name}"`);
  const select = `select json_group_array(json_array(${columns.map(asJson)})) from (select ${names} from ${table}`;
  return async (session: Session, clause: string, params: SqlValue[]): Promise<SqlValue[][]> => {
    const [row] = await session.query(`${select} ${clause})`, params);
    return JSON.parse(row?.[0] as string);
  };
}
