/** The less room the indexes take, the less of a first sync goes into rewriting them. */
export async function statements(): Promise<string[]> {
  const tables =
    'workspaces memberships contacts products variants orders invoices integrations listings skipped_orders e_invoice_profiles';
  return [
    'drop index variants_by_id',
    'drop index orders_by_contact',
    'drop index orders_by_contact_id',
    ...tables.split(' ').map(table => `update ${table} set workspace_id = ''`),
    'create index orders_by_contact on orders (workspace_id, contact_id, date, created_at)',
    'alter table order_variants rename to old_order_variants',
    `create table order_variants (workspace_id text, variant_id text, order_id text,
      primary key (workspace_id, variant_id, order_id)) without rowid`,
    "insert into order_variants select '', variant_id, order_id from old_order_variants",
    'drop table old_order_variants',
  ];
}
