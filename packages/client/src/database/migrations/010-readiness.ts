export async function statements(): Promise<string[]> {
  return [
    'alter table sync_position add column is_ready integer not null default 0',
    'update sync_position set is_ready = is_complete',
  ];
}
