import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

const EMAIL_FORMAT_MESSAGE = 'Enter an email like you@example.com.';

export const emailField = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_FORMAT_MESSAGE)
  .regex(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, EMAIL_FORMAT_MESSAGE);

const passwordText = z
  .string()
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const passwordField = passwordText.min(1, 'Enter your password.');

const newPasswordField = passwordText.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

const displayNameField = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(
    MAX_DISPLAY_NAME_LENGTH,
    `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`,
  );

const codeField = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the email.');

export const signInSchema = z.object({
  email: emailField,
  password: passwordField,
});

export const signUpSchema = z.object({
  displayName: displayNameField,
  email: emailField,
  password: newPasswordField,
});

export const resetRequestSchema = z.object({ email: emailField });

export const passwordResetSchema = z.object({
  code: codeField,
  newPassword: newPasswordField,
});

export const emailVerificationSchema = z.object({ code: codeField });

export const displayNameSchema = z.object({ displayName: displayNameField });

export const passwordChangeSchema = z.object({
  password: passwordField,
  newPassword: newPasswordField,
});

export const accountDeletionSchema = z.object({ password: passwordField });
