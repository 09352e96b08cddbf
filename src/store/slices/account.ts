import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Club, Membership, User } from '../../domain/documents/types';

/** What the last pull said about the user and their clubs. One record. */
export interface Account {
  user: User | undefined;
  clubs: Club[];
  memberships: Membership[];
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** Clubs that answered 402. Their mutations wait until they are active. */
  heldClubIds: string[];
  /** Whether a pull has reached its last page on this device. */
  hasDownloaded: boolean;
}

export const EMPTY_ACCOUNT: Account = {
  user: undefined,
  clubs: [],
  memberships: [],
  clockOffsetMs: 0,
  heldClubIds: [],
  hasDownloaded: false,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState: EMPTY_ACCOUNT,
  reducers: {
    accountChanged: (_state, action: PayloadAction<Account>) => action.payload,
  },
});

export const { accountChanged } = accountSlice.actions;
