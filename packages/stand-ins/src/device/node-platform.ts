import fs from 'node:fs';
import path from 'node:path';
import {
  Connection,
  singleTab,
  type Databases,
  type Keystore,
  type SqliteFile,
  type Tabs,
} from '@erp/client';
import Sqlite from 'better-sqlite3';

function openFile(name: string): SqliteFile {
  const file = new Sqlite(name);
  return {
    exec: sql => file.exec(sql),
    run({sql, parameters}) {
      const statement = file.prepare(sql);
      return statement.reader
        ? statement.all(parameters)
        : [statement.run(parameters)];
    },
    close: () => file.close(),
  };
}

/** A device's database files, in a folder. Without one they last no longer than their connection. */
export function nodeDatabases(folder?: string): Databases {
  return {
    open: async name =>
      new Connection(
        () => openFile(folder ? path.join(folder, name) : ':memory:'),
        folder !== undefined,
      ),
    async remove(name) {
      if (folder) {
        fs.rmSync(path.join(folder, name), {force: true});
      }
    },
  };
}

export function memoryKeystore(): Keystore {
  const values = new Map<string, string>();
  return {
    keepsSecrets: true,
    get: async key => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async key => void values.delete(key),
  };
}

/** Gives a maker of tabs that share their locks and hear each other. */
export function tabGroup(): () => Tabs {
  type Listener = {tab: Tabs; topic: string; hear(message: unknown): void};
  const {lock, lead} = singleTab();
  const listeners = new Set<Listener>();
  return () => {
    const tab: Tabs = {
      lock,
      lead,
      announce: (topic, message) =>
        [...listeners]
          .filter(each => each.tab !== tab && each.topic === topic)
          .forEach(each => each.hear(message)),
      listen(topic, hear) {
        const listener = {tab, topic, hear};
        listeners.add(listener);
        return () => void listeners.delete(listener);
      },
    };
    return tab;
  };
}
