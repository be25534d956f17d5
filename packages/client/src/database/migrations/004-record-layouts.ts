/** From here on, record tables follow from the declared kinds. */
export async function statements(): Promise<string[]> {
  return [
    'create table record_layouts (collection text primary key, layout text)',
    'create table due_refills (collection text primary key)',
  ];
}
