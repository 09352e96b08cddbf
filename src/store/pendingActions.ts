import { object, string } from 'yup';
import type { DocumentLink } from '../domain/appLinks';
import type { PersistedValue } from './persistence/ValueStore';

// A coach leaves the app to fetch a mailed code, so these must survive a restart.

/** The token of an invite that was opened and not yet answered. */
export const PENDING_INVITE_TOKEN: PersistedValue<string | undefined> = {
  key: 'pendingInviteToken',
  scope: 'device',
  schema: string(),
  defaultValue: undefined,
};

/** A linked document that opens as soon as a club's screens are available. */
export const PENDING_DOCUMENT_LINK: PersistedValue<DocumentLink | undefined> = {
  key: 'pendingDocumentLink',
  scope: 'device',
  schema: object({
    documentType: string()
      .oneOf(['exercise', 'session', 'matchSetup', 'event'])
      .required(),
    documentId: string().required(),
  }),
  defaultValue: undefined,
};

/** The address whose latest code was requested in order to reset its password. */
export const PASSWORD_RESET_EMAIL: PersistedValue<string | undefined> = {
  key: 'passwordResetEmail',
  scope: 'device',
  schema: string(),
  defaultValue: undefined,
};

export type PasswordPrompt = 'forgotten' | 'cleared';

/** Why the user is being asked for a new password. */
export const PASSWORD_PROMPT: PersistedValue<PasswordPrompt | undefined> = {
  key: 'passwordPrompt',
  scope: 'user',
  schema: string().oneOf(['forgotten', 'cleared']),
  defaultValue: undefined,
};
