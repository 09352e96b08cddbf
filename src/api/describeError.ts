import { RequestError, type RequestErrorCode } from './RequestError';
import type { Schemas } from './types';

export type ErrorCode = RequestErrorCode | 'unknown';

export interface ErrorDescription {
  code: ErrorCode;
  /** A sentence for the coach. */
  message: string;
  /** With `validation_failed`, the invalid fields as dotted paths. */
  fieldNames: string[];
  /** With `sole_admin`, the clubs concerned. */
  clubs: Schemas['ClubReference'][];
}

const SERVER_TROUBLE = 'Chalkline is having trouble. Try again in a moment.';
const SIGN_IN_AGAIN = 'Your sign-in has ended. Sign in again to go on.';
const UNKNOWN = 'Something went wrong. Try again.';

const MESSAGES: Record<ErrorCode, string> = {
  unknown: UNKNOWN,
  unreachable: 'Can’t reach Chalkline. Check your connection and try again.',
  invalid_code: 'That code or link is wrong or has expired. Ask for a new one.',
  unauthorized: SIGN_IN_AGAIN,
  invalid_credentials: 'That email and password don’t match.',
  invalid_refresh_token: SIGN_IN_AGAIN,
  subscription_expired: 'This club’s subscription has ended.',
  membership_revoked: 'You’re no longer on this club’s staff.',
  role_forbidden: 'Your role in this club doesn’t allow this.',
  invite_email_mismatch:
    'This invite was sent to another email address. Sign in with that one.',
  not_found: 'This no longer exists.',
  email_taken: 'There is already an account with this email. Sign in instead.',
  club_id_taken: UNKNOWN,
  membership_exists: 'Already on staff',
  sole_admin: 'A club needs an admin. Make someone else admin first.',
  document_identity_mismatch: 'This clashes with another item on the server.',
  idempotency_key_reused: 'This clashes with an earlier change.',
  document_limit_reached: 'A club can hold up to 50,000 items.',
  staff_limit_reached: 'A club can have up to 200 staff.',
  club_limit_reached: 'You can own up to 10 clubs.',
  receipt_in_use: 'This purchase already covers another club.',
  purchase_unavailable: 'Buying in the app is unavailable. Contact support.',
  invite_expired:
    'This invite has expired. Ask the club’s admin for a new one.',
  payload_too_large: 'This is too large to send.',
  validation_failed: 'Some details weren’t accepted. Check them and try again.',
  wrong_password: 'That isn’t your current password.',
  invalid_receipt: 'The store couldn’t confirm this purchase.',
  invalid_image: 'Choose a PNG or JPEG image of up to 2 MB.',
  rate_limited: 'Too many attempts. Wait a little and try again.',
  internal_error: SERVER_TROUBLE,
  service_unavailable: SERVER_TROUBLE,
};

/** The coach's words for a code, also for one that only a newer server knows. */
export function getErrorMessage(code: ErrorCode): string {
  return MESSAGES[code] ?? UNKNOWN;
}

/** Turns anything that an API call threw into a typed code and coach's words. */
export function describeError(error: unknown): ErrorDescription {
  if (!(error instanceof RequestError)) {
    return { code: 'unknown', message: UNKNOWN, fieldNames: [], clubs: [] };
  }
  return {
    code: error.code,
    message: getErrorMessage(error.code),
    fieldNames: Object.keys(error.fields),
    clubs: error.clubs,
  };
}
