export async function statements(): Promise<string[]> {
  return [
    'create table unfinished_work (key text primary key, data text not null)',
    // A queued change's `adopts` is now called `keepsMine`.
    `update pending_changes set data = json_set(data, '$.keepsMine', json('true'))
      where json_extract(data, '$.adopts')`,
    "update pending_changes set data = json_remove(data, '$.adopts')",
  ];
}
