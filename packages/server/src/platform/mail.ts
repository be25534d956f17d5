import {randomUUID} from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type {Settings} from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export function mailFolder({dataDir}: Settings): string {
  return path.join(dataDir, 'mail');
}

/** Sends by SMTP or, without SMTP_URL, writes a file that the operator can read. */
export async function sendMail(settings: Settings, mail: Mail): Promise<void> {
  if (settings.smtpUrl) {
    const {createTransport} = await import('nodemailer');
    await createTransport(settings.smtpUrl).sendMail({
      ...mail,
      to: {name: '', address: mail.to},
      from: settings.mailFrom,
    });
    return;
  }
  const folder = mailFolder(settings);
  await fs.mkdir(folder, {recursive: true, mode: 0o700});
  await fs.writeFile(
    path.join(folder, `${Date.now()}-${randomUUID()}.txt`),
    `To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`,
    {mode: 0o600},
  );
}
