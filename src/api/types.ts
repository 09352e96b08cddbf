import type { components } from '../generated/api';

export type Schemas = components['schemas'];

export type AuthResponse = Schemas['AuthResponse'];
export type SyncPage = Schemas['SyncPage'];
export type WriteResult = Schemas['WriteResult'];

export type Tokens = Pick<AuthResponse, 'accessToken' | 'refreshToken'>;
