export async function statements(): Promise<string[]> {
  return ['full_images', 'thumbnail_images'].map(
    table => `create table ${table} (
      position integer primary key, id text not null unique, uri text not null)`,
  );
}
