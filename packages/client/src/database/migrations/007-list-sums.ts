/** A table with the count and total of each day's records of one sort, and the triggers that keep it. */
function tallies(
  name: string,
  source: string,
  keys: Record<string, string>,
  cents: string,
): string[] {
  const columns = Object.keys(keys).join(', ');
  const values = Object.values(keys).join(', ');
  const add = (row: string, sign: number): string =>
    `insert into ${name} select ${values}, ${sign}, ${sign} * ${cents} where row.kind is not null
      on conflict (${columns}) do update set count = count + excluded.count, cents = cents + excluded.cents;`.replaceAll(
      'row.',
      `${row}.`,
    );
  const remove = `${add('old', -1)}
    delete from ${name} where count = 0 and (${columns}) = (${values.replaceAll('row.', 'old.')});`;
  const [before, after] = ['old.', 'new.'].map(row =>
    `(${values}, ${cents})`.replaceAll('row.', row),
  );
  return [
    `create table ${name} (${columns}, count integer, cents integer, primary key (${columns})) without rowid`,
    `insert into ${name} select ${values}, count(*), sum(${cents})
      from ${source} as row where kind is not null group by ${values}`,
    `create trigger ${name}_insert after insert on ${source} begin ${add('new', 1)} end`,
    `create trigger ${name}_delete after delete on ${source} begin ${remove} end`,
    `create trigger ${name}_update after update on ${source} when ${before} is not ${after}
      begin ${remove} ${add('new', 1)} end`,
  ];
}

/** A list's sum and its other orders must not take longer as records gather. */
export async function statements(): Promise<string[]> {
  const state = {kind: 'row.kind', status: 'row.status'};
  return [
    ...['insert', 'delete', 'update'].map(
      event => `drop trigger order_tallies_${event}`,
    ),
    'drop table order_tallies',
    ...tallies(
      'order_tallies',
      'orders',
      {
        ...state,
        needs_mapping: 'row.needs_mapping',
        channel: 'row.channel',
        date: 'row.date',
      },
      'row.total_cents',
    ),
    ...tallies(
      'invoice_tallies',
      'invoices',
      {...state, issue_date: "coalesce(row.issue_date, '')"},
      "cast(replace(row.data ->> 'grandTotal', '.', '') as integer)",
    ),
    'create index product_list_by_price on product_list (archived, lowest_price, id, variant_count)',
    'create index product_list_by_stock on product_list (archived, available_milli, id)',
  ];
}
