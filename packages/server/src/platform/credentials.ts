import type {Db} from './database/tables';
import type {Secrets} from './secrets';
import type {WriteUnit} from './writes/unit';

/** Outside services' credentials: sealed at rest, and never part of a record. */
export class Credentials {
  constructor(
    private readonly reader: Db,
    private readonly secrets: Secrets,
  ) {}

  async save(unit: WriteUnit, ref: string, value: unknown): Promise<void> {
    const sealed = this.secrets.seal(value);
    await (
      await unit.transaction()
    )
      .insertInto('credentials')
      .values({workspace_id: unit.workspace.id, ref, sealed})
      .onConflict(conflict =>
        conflict.columns(['workspace_id', 'ref']).doUpdateSet({sealed}),
      )
      .execute();
  }

  async remove(unit: WriteUnit, ref: string): Promise<void> {
    await (
      await unit.transaction()
    )
      .deleteFrom('credentials')
      .where('workspace_id', '=', unit.workspace.id)
      .where('ref', '=', ref)
      .execute();
  }

  async read<Value>(workspaceId: string, ref: string): Promise<Value | null> {
    const row = await this.reader
      .selectFrom('credentials')
      .select('sealed')
      .where('workspace_id', '=', workspaceId)
      .where('ref', '=', ref)
      .executeTakeFirst();
    return row ? this.secrets.unseal<Value>(row.sealed) : null;
  }
}
