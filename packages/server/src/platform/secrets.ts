import {
  createCipheriv,
  createDecipheriv,
  hash,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {readMeta} from './database/meta';
import type {Db} from './database/tables';
import type {Settings} from './settings';

const KEY_FILE_NAME = 'secret.key';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are stored only as this, so a copy of the database signs nobody in. */
export function digest(text: string | Buffer): string {
  return hash('sha256', text, 'base64url');
}

/** Encrypts what must be stored but must not be readable from the database alone. */
export class Secrets {
  private readonly key: Buffer;

  constructor(secretKey: string) {
    this.key = Buffer.from(hkdfSync('sha256', secretKey, '', 'sealing', 32));
  }

  seal(value: unknown): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv(CIPHER, this.key, nonce);
    const body = [cipher.update(JSON.stringify(value)), cipher.final()];
    return Buffer.concat([nonce, cipher.getAuthTag(), ...body]).toString(
      'base64url',
    );
  }

  unseal<Value>(sealed: string): Value {
    const bytes = Buffer.from(sealed, 'base64url');
    const bodyStart = NONCE_BYTES + TAG_BYTES;
    const decipher = createDecipheriv(
      CIPHER,
      this.key,
      bytes.subarray(0, NONCE_BYTES),
    ).setAuthTag(bytes.subarray(NONCE_BYTES, bodyStart));
    const body = [decipher.update(bytes.subarray(bodyStart)), decipher.final()];
    return JSON.parse(Buffer.concat(body).toString()) as Value;
  }
}

type KeySettings = Pick<Settings, 'dataDir' | 'secretKey'>;

export function keyFile({dataDir}: KeySettings): string {
  return path.join(dataDir, KEY_FILE_NAME);
}

const fingerprintOf = (key: string): string => digest(`fingerprint:${key}`);

function givenKey(settings: KeySettings): string | undefined {
  const file = keyFile(settings);
  return (
    settings.secretKey ??
    (fs.existsSync(file) ? fs.readFileSync(file, 'utf8').trim() : undefined)
  );
}

const knownFingerprint = (db: Db): Promise<string | undefined> =>
  readMeta(db, 'key_fingerprint');

/** The key in SECRET_KEY or the data folder, if it is this database's. */
export async function findKey(
  db: Db,
  settings: KeySettings,
): Promise<string | undefined> {
  const key = givenKey(settings);
  return key && fingerprintOf(key) === (await knownFingerprint(db))
    ? key
    : undefined;
}

/** Whole or not at all, and the first one stays, since two processes may start on one folder together. */
function generateKey(file: string): void {
  const draft = `${file}.${process.pid}`;
  fs.writeFileSync(draft, newToken(), {mode: 0o600, flush: true});
  try {
    fs.linkSync(draft, file);
  } catch (error) {
    if (!fs.existsSync(file)) {
      throw error;
    }
  } finally {
    fs.rmSync(draft);
  }
}

/**
 * Takes the key from SECRET_KEY or the data folder, generating one for a new
 * database. The database remembers its fingerprint and refuses any other key.
 */
export async function loadSecrets(
  db: Db,
  settings: KeySettings,
): Promise<Secrets> {
  if (!(await knownFingerprint(db))) {
    if (!givenKey(settings)) {
      generateKey(keyFile(settings));
    }
    await db
      .insertInto('meta')
      .values({
        name: 'key_fingerprint',
        value: fingerprintOf(givenKey(settings) as string),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  const key = await findKey(db, settings);
  if (!key) {
    throw new Error(
      `This database was set up with a secret key that this server does not have. Set SECRET_KEY to the contents of the first server's ${KEY_FILE_NAME}, or copy that file to ${keyFile(settings)}. If the key is lost, run "erp backup" and restore that file with --replace: everything comes back but the connections' credentials.`,
    );
  }
  return new Secrets(key);
}
