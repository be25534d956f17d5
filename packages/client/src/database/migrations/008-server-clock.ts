export async function statements(): Promise<string[]> {
  return [
    'create table server_clock (ahead_ms integer not null)',
    'insert into server_clock values (0)',
  ];
}
