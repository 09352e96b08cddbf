import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import type { Schemas } from './types';

export function createSupportApi(client: AxiosInstance) {
  return {
    send: (message: Schemas['SupportMessageCreation']) =>
      readBody<Schemas['SupportMessage']>(client.post('/support', message)),
  };
}
