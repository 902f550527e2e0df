import { z } from 'zod';
import { email, id, instant, language, line, role } from '../core';

export const SIGN_IN_CODE_MINUTES = 10;
export const MIN_PASSWORD_LENGTH = 8;

export const signInCode = z
  .string()
  .max(20)
  .overwrite(typed => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'code_format');

// NFKC, so a password typed on another keyboard is the same password.
const password = z.string().normalize('NFKC').max(128);
export const existingPassword = password.min(1);
export const newPassword = password.min(MIN_PASSWORD_LENGTH);

export const fullName = line(120);
export const docNumber = line(30).nullish();

export const codeRequest = z.object({ email });

export const credentials = z
  .object({
    email,
    code: signInCode.optional(),
    password: existingPassword.optional(),
    deviceName: line(80).optional(),
  })
  .refine(
    given => (given.code === undefined) !== (given.password === undefined),
    'code_or_password',
  );

export const tokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokens>;

export const user = z.object({
  id,
  email: z.string(),
  /** Empty until a new user gives it. */
  fullName: z.string(),
  docNumber: z.string().nullable(),
  language,
  roles: z.array(role),
  createdAt: instant,
});

export const me = user.extend({
  authId: z.string(),
  hasPassword: z.boolean(),
  mailNotices: z.boolean(),
});
export type Me = z.infer<typeof me>;

export const profileChange = z
  .object({ fullName, docNumber, language, mailNotices: z.boolean() })
  .partial();

/** Replacing a password takes the current one. */
export const passwordChange = z.object({
  password: newPassword,
  currentPassword: existingPassword.optional(),
});

export const passwordReset = z.object({
  email,
  code: signInCode,
  password: newPassword,
  deviceName: credentials.shape.deviceName,
});

export const signedInDevice = z.object({
  id,
  name: z.string().nullable(),
  signedInAt: instant,
  lastSeenAt: instant,
  current: z.boolean(),
});
export type SignedInDevice = z.infer<typeof signedInDevice>;
