import {sql, type RawBuilder} from 'kysely';

/** A column's sum as text, since drivers round integers past 2^53. With no rows it is "0". */
export function textSum(column: string): RawBuilder<string> {
  return sql`cast(coalesce(sum(${sql.ref(column)}), 0) as text)`;
}
