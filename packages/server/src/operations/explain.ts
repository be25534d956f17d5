import {resolve} from 'node:path';
import {DatabaseUnavailable, outageOf} from '../platform/database/unavailable';
import {isDamage} from './verify';

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'PORT: Another program is using this port',
  EACCES: 'PORT: This user may not open this port',
};

/** PostgreSQL's codes for a refused user or password, and for an unknown database. */
const WRONG_DATABASE = /^(28...|3D000|42501)$/;

function causeOf(error: NodeJS.ErrnoException): string | undefined {
  const {code = '', syscall, path} = error;
  if (syscall === 'listen' || syscall === 'getaddrinfo') {
    return (
      LISTEN_FAULTS[code] ?? 'HOST: This is not an address of this computer'
    );
  }
  if (outageOf(error)?.reason === 'disk') {
    return 'The disk is full or failing';
  }
  if (error instanceof DatabaseUnavailable) {
    return 'DATABASE_URL: PostgreSQL cannot be reached';
  }
  if (WRONG_DATABASE.test(code)) {
    return 'DATABASE_URL: PostgreSQL refused it';
  }
  if (isDamage(error)) {
    return 'The database is damaged; "erp restore" brings a backup back';
  }
  const isOurs = path?.startsWith(resolve(process.env.DATA_DIR || 'data'));
  return isOurs || /^SQLITE_(CANTOPEN|READONLY)/.test(code)
    ? 'DATA_DIR: This folder cannot be written to'
    : undefined;
}

/** A command's failure for its operator: the setting to look at, then the system's own words. */
export function explain(error: Error): string {
  const cause = causeOf(error);
  const {message, code} = (error.cause ?? error) as NodeJS.ErrnoException;
  return cause ? `${cause} (${message || code})` : error.message;
}
