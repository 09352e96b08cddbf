import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import type { Schemas } from './types';

export function createAccountApi(client: AxiosInstance) {
  return {
    get: () => readBody<Schemas['User']>(client.get('/account')),
    update: (update: Schemas['AccountUpdate']) =>
      readBody<Schemas['User']>(client.patch('/account', update)),
    delete: () => readBody<void>(client.delete('/account')),
    changePassword: (change: Schemas['PasswordChange']) =>
      readBody<void>(client.put('/account/password', change)),
    resendConfirmationCode: () =>
      readBody<void>(client.post('/account/confirmation')),
  };
}
