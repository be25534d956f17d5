// Released migrations call this, so it never changes.

/** The statements that index the table's `search` column. */
export function searchIndexOn(table: string): string[] {
  const index = `${table}_search`;
  const add = `insert into ${index} (rowid, search) values (new.key, new.search);`;
  const drop = `insert into ${index} (${index}, rowid, search) values ('delete', old.key, old.search);`;
  return [
    `create virtual table ${index} using fts5(search, content='${table}',
      content_rowid='key', columnsize=0, tokenize='trigram case_sensitive 1')`,
    `create trigger ${index}_insert after insert on ${table} begin ${add} end`,
    `create trigger ${index}_delete after delete on ${table} begin ${drop} end`,
    `create trigger ${index}_update after update of search on ${table}
      when old.search is not new.search begin ${drop} ${add} end`,
  ];
}
