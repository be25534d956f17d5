import type {Language, Mailing} from '@erp/domain';
import type {Mail, Settings} from '../../platform';

/** Never from a request's Host header, which its sender chooses. */
function link(settings: Settings, path: string): string {
  return `${settings.publicUrl ?? `http://localhost:${settings.port}`}${path}`;
}

export function mailingOf({smtpUrl}: Settings): Mailing {
  return {mailed: Boolean(smtpUrl)};
}

export function resetMail(
  settings: Settings,
  to: string,
  token: string,
  language: Language,
): Mail {
  const url = link(settings, `/reset?token=${token}`);
  return {
    en: {
      to,
      subject: 'Reset your password',
      text: `Open this link within an hour to choose a new password:\n\n${url}\n\nOr paste this code into the app:\n\n${token}\n\nIf you did not ask for this, ignore this mail; your password stays as it is.`,
    },
    tr: {
      to,
      subject: 'Şifrenizi sıfırlayın',
      text: `Yeni bir şifre belirlemek için bu bağlantıyı bir saat içinde açın:\n\n${url}\n\nYa da bu kodu uygulamaya yapıştırın:\n\n${token}\n\nBunu siz istemediyseniz bu e-postayı yok sayın; şifreniz değişmez.`,
    },
  }[language];
}

export function invitationMail(
  settings: Settings,
  facts: {to: string; inviter: string; workspace: string; code: string},
  language: Language,
): Mail {
  const {to, inviter, workspace, code} = facts;
  const url = link(settings, `/join?code=${code}`);
  return {
    en: {
      to,
      subject: 'You are invited to a workspace',
      text: `${inviter} invites you to ${workspace}. Open this link within two weeks, and sign in or register with this e-mail address:\n\n${url}\n\nOr enter this code in the app:\n\n${code}`,
    },
    tr: {
      to,
      subject: 'Bir çalışma alanına davet edildiniz',
      text: `${inviter} sizi ${workspace} çalışma alanına davet ediyor. Bu bağlantıyı iki hafta içinde açın ve bu e-posta adresiyle giriş yapın ya da kayıt olun:\n\n${url}\n\nYa da uygulamada bu kodu girin:\n\n${code}`,
    },
  }[language];
}
