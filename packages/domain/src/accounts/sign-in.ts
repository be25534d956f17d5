import type {InferType} from 'yup';
import {field, type Language} from '../core';

export interface User {
  id: string;
  email: string;
  displayName: string;
  locale: Language;
}

export interface SignedIn {
  accessToken: string;
  /** Left out for a browser, which gets it as a cookie that scripts cannot read. */
  refreshToken?: string;
  user: User;
}

export interface Mailing {
  /** False on a server without SMTP, which writes its mail to a folder. */
  mailed: boolean;
}

/** A request with this header set to "cookie" keeps its refresh token in one. */
export const TOKEN_STORAGE_HEADER = 'x-token-storage';

const SHORTEST_PASSWORD = 8;
const LONGEST_PASSWORD = 256;

const newPassword = field
  .secret(LONGEST_PASSWORD)
  .required()
  .min(SHORTEST_PASSWORD, {
    en: `At least ${SHORTEST_PASSWORD} characters`,
    tr: `En az ${SHORTEST_PASSWORD} karakter`,
  });

export const accountEmail = field
  .email()
  .transform(field.inCase('toLowerCase'))
  .required();

export const registerSchema = field.shape({
  email: accountEmail,
  password: newPassword,
  displayName: field.text().required(),
  /** Must be an invitation to this address. Where registration is closed, it is needed. */
  inviteCode: field.text().nullable(),
});
export type RegisterInput = InferType<typeof registerSchema>;

export const loginSchema = field.shape({
  email: accountEmail,
  password: field.secret(LONGEST_PASSWORD).required(),
});
export type LoginInput = InferType<typeof loginSchema>;

export const refreshSchema = field.shape({refreshToken: field.text()});

export const resetRequestSchema = field.shape({email: accountEmail});

export const resetPasswordSchema = field.shape({
  token: field.text().required(),
  password: newPassword,
});
export type ResetPasswordInput = InferType<typeof resetPasswordSchema>;

export const accountEditSchema = field.shape({
  displayName: field.text().required(),
});
export type AccountEdit = InferType<typeof accountEditSchema>;

export const passwordChangeSchema = field.shape({
  currentPassword: field.secret(LONGEST_PASSWORD).required(),
  password: newPassword,
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;
