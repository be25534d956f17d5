import {sql, type RawBuilder} from 'kysely';

/** A column's sum as text, since drivers round integers past 2^53. With no rows it is "0". */
export function textSum(
  column: string | RawBuilder<unknown>,
): RawBuilder<string> {
  const value = typeof column === 'string' ? sql.ref(column) : column;
  return sql`cast(coalesce(sum(${value}), 0) as text)`;
}
