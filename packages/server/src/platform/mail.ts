import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import {Socket} from 'node:net';
import path from 'node:path';
import {noop} from 'es-toolkit';
import type {Settings} from './settings';

const LONGEST_SILENCE_MS = 15_000;
const LONGEST_SEND_MS = 45_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function mailFolder({dataDir}: Settings): string {
  return path.join(dataDir, 'mail');
}

async function sendBySmtp(
  url: string,
  mail: Mail & {from?: string},
  stopping: AbortSignal,
): Promise<void> {
  const {createTransport} = await import('nodemailer');
  stopping.throwIfAborted();
  // Our own, since nodemailer can neither be stopped nor limit the whole exchange.
  const socket = new Socket().on('error', noop);
  const cut = (): void => void socket.destroy(new Error('Sending was cut off'));
  const deadline = setTimeout(cut, LONGEST_SEND_MS);
  stopping.addEventListener('abort', cut);
  try {
    await createTransport({
      url,
      socket,
      requireTLS: new URL(url).password !== '',
      connectionTimeout: LONGEST_SILENCE_MS,
      greetingTimeout: LONGEST_SILENCE_MS,
      socketTimeout: LONGEST_SILENCE_MS,
    }).sendMail({...mail, to: {name: '', address: mail.to}});
  } finally {
    clearTimeout(deadline);
    stopping.removeEventListener('abort', cut);
    socket.destroy();
  }
}

/** SMTP's 5xx replies are final: the same mail would be refused again. */
export function isRefusedForGood(error: unknown): boolean {
  return ((error as {responseCode?: number}).responseCode ?? 0) >= 500;
}

/** Sends by SMTP or, without SMTP_URL, writes a file that the operator can read. */
export async function sendMail(
  settings: Settings,
  mail: Mail,
  stopping: AbortSignal,
): Promise<void> {
  const {smtpUrl, mailFrom: from} = settings;
  if (smtpUrl) {
    return sendBySmtp(smtpUrl, {...mail, from}, stopping);
  }
  const folder = mailFolder(settings);
  await fs.mkdir(folder, {recursive: true, mode: 0o700});
  await fs.writeFile(
    path.join(folder, `${Date.now()}-${randomUUID()}.txt`),
    `To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`,
    {mode: 0o600},
  );
}
