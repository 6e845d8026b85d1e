import { z } from 'zod';
import { MIN_PASSWORD_LENGTH } from '../rules/accounts/limits.ts';
import { normalisePhone } from '../rules/accounts/phone.ts';
import { instantSchema } from './history.ts';
import { typedText } from './typed-text.ts';

export const phoneSchema = z
  .string()
  .transform(normalisePhone)
  .pipe(z.string('Phone must be +7 and 10 digits'));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter a valid email address'));
const passwordSchema = z.string().min(1, 'Enter your password').max(200);
const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Password must have at least ${MIN_PASSWORD_LENGTH} characters`)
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
  code: z.string().trim().min(1, 'Enter the reset code').max(100),
  newPassword: newPasswordSchema,
});
export type PasswordResetInput = z.input<typeof passwordResetSchema>;

export const profileChangeSchema = z
  .object({
    displayName: displayNameSchema,
    phone: phoneSchema.nullable(),
    notifySavedSearches: z.boolean(),
  })
  .partial();
export type ProfileChange = z.input<typeof profileChangeSchema>;

export const deviceTokenSchema = z.object({
  platform: z.enum(['ios', 'android']),
  token: z.string().regex(/^[!-~]{1,1000}$/, 'must be 1 to 1000 printable ASCII characters'),
});
export type DeviceRegistration = z.infer<typeof deviceTokenSchema>;
