import {Migrator, type Migration} from 'kysely';
import * as first from './migrations/001-first';
import type {Database} from './tables';

export const MIGRATIONS: Record<string, Migration> = {'001-first': first};

/** Kysely holds a lock meanwhile, so processes that start together migrate once. */
export async function migrate({db}: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: {getMigrations: async () => MIGRATIONS},
  });
  const {error} = await migrator.migrateToLatest();
  if (error) {
    throw error;
  }
}
