import {hash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {COMMANDS} from '@erp/domain';
import {mapValues} from 'es-toolkit';
import answers from '../../../server/src/platform/http/answers.schema.json';
import type {ApiUser} from '../../../server/test/support/api-user';
import {databaseName} from '../../src/session/device-files';

export const SECRET_KEY = 'the key of the stored samples, and of nothing else';
export const SERVER_FILE = 'server.sqlite.gz';
export const DEVICE_FILE = 'device.sqlite.gz';
export const FACTS_FILE = 'facts.json';

const RESOURCES = [
  'memberships',
  'contacts',
  'products',
  'stock-movements',
  'orders',
  'invoices',
  'price-lists',
  'returns',
  'stock-counts',
  'api-keys',
];

export async function everythingIn(api: ApiUser) {
  const lists = await Promise.all(
    RESOURCES.map(resource => api.list(resource)),
  );
  return Object.fromEntries(
    RESOURCES.map((resource, at) => [resource, lists[at]]),
  );
}

export const deviceFileOf = ({serverUrl, user, workspace}: ApiUser) =>
  databaseName(serverUrl, user.id, workspace.id);

export const RELEASES = fs
  .readdirSync(import.meta.dirname)
  .filter(name => /^\d/.test(name));

export const readSample = (release: string, name: string) =>
  fs.readFileSync(path.join(import.meta.dirname, release, name));

/** Changes with any record's type or command's input. */
export function dataForm() {
  const inputs = mapValues(COMMANDS, ({schema}) => schema.describe());
  return hash('sha256', JSON.stringify([answers, inputs]));
}
