import { object, string, type InferType } from 'yup';
import { SPORTS } from '../sports';
import { createTitleSchema } from '../titleSchema';

/** Hermes provides it, but React Native's type declarations omit it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

const MAX_EMAIL_LENGTH = 254;
export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;
export const CODE_LENGTH = 6;
export const MAX_SUPPORT_MESSAGE_LENGTH = 5000;

/** Returns the bare address of pasted text such as `Sam Reyes <Sam@club.example>` or a mailto link. */
function normalizeEmail(text: string): string {
  return text
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .trim()
    .replace(/[,;.]$/, '')
    .replace(/^[^<]*<([^<>]+)>$/, '$1')
    .replace(/^mailto:/i, '')
    .trim()
    .toLowerCase();
}

export const emailSchema = string()
  .transform(normalizeEmail)
  .required('Enter an email address.')
  .max(MAX_EMAIL_LENGTH, `Use up to ${MAX_EMAIL_LENGTH} characters.`)
  .matches(/^[^\s@<>,;]+@[^\s@<>,;.]+(\.[^\s@<>,;.]+)+$/, {
    message: ({ value }) =>
      /@.+[\s,;].*@/.test(value)
        ? 'Enter one address at a time.'
        : 'Enter an address like name@club.example.',
    excludeEmptyString: true,
  });

function createPasswordSchema(requiredMessage: string) {
  return string()
    .required(requiredMessage)
    .test(
      'minLength',
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
      password =>
        !password || Array.from(password).length >= MIN_PASSWORD_LENGTH,
    )
    .test(
      'maxBytes',
      `Use up to ${MAX_PASSWORD_BYTES} characters. Accented letters and emoji count as more than one.`,
      password =>
        new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    );
}

export const credentialsSchema = object({
  email: emailSchema,
  password: createPasswordSchema('Enter a password.'),
});

/** `currentPassword` is required when the validation context has `needsCurrentPassword`. */
export const passwordChangeSchema = object({
  currentPassword: string()
    .defined()
    .when('$needsCurrentPassword', {
      is: true,
      then: () => createPasswordSchema('Enter your current password.'),
    }),
  newPassword: createPasswordSchema('Enter a new password.'),
});

export const profileSchema = object({
  displayName: createTitleSchema('Enter your name.'),
  defaultSport: string().oneOf(SPORTS).required(),
});

export const supportMessageSchema = object({
  body: string()
    .transform((text: string) => text.replaceAll('\0', '').trim())
    .required('Tell us how we can help.')
    .max(MAX_SUPPORT_MESSAGE_LENGTH, 'Use up to 5,000 characters.'),
});

export type ProfileFormValues = InferType<typeof profileSchema>;

/** Returns the code in typed or pasted text, such as "123 456" or a whole sentence of the mail. */
export function extractCode(text: string): string {
  const wholeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(text)?.[0];
  return (wholeCode ?? text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}
