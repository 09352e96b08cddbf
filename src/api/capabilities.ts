import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import type { Schemas } from './types';

export function createCapabilitiesApi(client: AxiosInstance) {
  return {
    get: () =>
      readBody<Schemas['Capabilities']>(
        client.get('/capabilities', { isAnonymous: true }),
      ),
  };
}
