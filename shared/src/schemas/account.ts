import punycode from 'punycode/punycode.js';
import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from '../domain/limits.ts';
import { normalisePhone } from '../domain/phone.ts';
import { because } from '../problems/schema-messages.ts';
import { instantSchema } from './history.ts';
import { typedText } from './typed-text.ts';

export const phoneSchema = z
  .string()
  .transform(normalisePhone)
  .pipe(z.string(because('badPhone')));

const LABEL = String.raw`[\p{L}\p{N}][\p{L}\p{N}-]*`;
const WORD = String.raw`[\p{L}\p{N}_'+-]+`;
const EMAIL = new RegExp(String.raw`^${WORD}(\.${WORD})*@(${LABEL}\.)+\p{L}{2,}$`, 'u');

/** One spelling for each address: a browser's email field gives «почта.рф» as `xn--80a1acny.xn--p1ai`. */
export function canonicalEmail(typed: string): string {
  const email = typed.normalize();
  try {
    return punycode.toUnicode(email);
  } catch {
    return email;
  }
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .transform(canonicalEmail)
  .refine((email) => EMAIL.test(email), because('badEmail'));
const passwordSchema = z.string().min(1, because('noPassword')).max(200);
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, because('shortPassword', { min: MIN_PASSWORD_LENGTH }))
  .max(200);
const displayNameSchema = typedText(100);

export const userProfileSchema = z.object({
  id: z.string(),
  email: z.string().nullable(),
  displayName: z.string(),
  phone: z.string().nullable(),
  isModerator: z.boolean(),
  hasPassword: z.boolean(),
  notifySavedSearches: z.boolean(),
  createdAt: instantSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userProfileSchema });
export type SignedIn = z.infer<typeof signedInSchema>;

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema });
export type SignInInput = z.input<typeof signInSchema>;

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema.optional(),
});
export type SignUpInput = z.input<typeof signUpSchema>;

export const appleSignInSchema = z.object({
  identityToken: z.string().max(8000),
  nonce: z.string().min(16).max(200).describe('The secret whose SHA-256, in hex, Apple was given'),
  authorizationCode: z
    .string()
    .max(1000)
    .optional()
    .describe('Lets the server revoke the grant when the account is deleted'),
  displayName: displayNameSchema.optional(),
});
export type AppleSignInInput = z.input<typeof appleSignInSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChangeInput = z.input<typeof passwordChangeSchema>;

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: z.string().trim().min(1, because('noResetCode')).max(100),
  newPassword: newPasswordSchema,
});
export type PasswordResetInput = z.input<typeof passwordResetSchema>;

export const profileChangeSchema = z
  .object({
    displayName: displayNameSchema,
    phone: phoneSchema.nullable(),
    notifySavedSearches: z.boolean(),
    base: userProfileSchema
      .pick({ displayName: true, phone: true })
      .partial()
      .describe('The values that the changed fields had when the edit began'),
  })
  .partial();
export type ProfileChange = z.input<typeof profileChangeSchema>;

export const deviceTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[!-~]{1,1000}$/, 'must be 1 to 1000 printable ASCII characters'),
});
export type DeviceRegistration = z.infer<typeof deviceTokenSchema>;
