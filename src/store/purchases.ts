import { string } from 'yup';
import type { PersistedValue } from './persistence/ValueStore';

/** Stored before the store's dialog opens, so that an interrupted purchase still reaches its club. */
export const LAST_PURCHASE_CLUB_ID: PersistedValue<string | undefined> = {
  key: 'lastPurchaseClubId',
  scope: 'user',
  schema: string(),
  defaultValue: undefined,
};

/** The latest receipt that the server has accepted or finally refused. */
export const LAST_ANSWERED_RECEIPT: PersistedValue<string | undefined> = {
  key: 'lastAnsweredReceipt',
  scope: 'user',
  schema: string(),
  defaultValue: undefined,
};
