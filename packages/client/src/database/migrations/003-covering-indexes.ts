/** Searches and counts read these indexes alone, and never the wide rows behind them. */
export async function statements(): Promise<string[]> {
  return [
    'drop index orders_by_status',
    `create index orders_by_status
      on orders (kind, status, date, created_at, total_cents, needs_mapping)`,
    'drop index invoices_by_status',
    'create index invoices_by_status on invoices (kind, status, created_at, id)',
    'drop index invoices_open',
    `create index invoices_open on invoices (kind, created_at, due_date, open_cents, id)
      where open_cents > 0`,
  ];
}
