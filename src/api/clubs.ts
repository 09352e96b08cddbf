import type { AxiosInstance } from 'axios';
import { readBody } from './client';
import type { Schemas } from './types';

type Club = Schemas['Club'];
type ClubExport = Schemas['ClubExport'];

const CREST_TIMEOUT_MS = 60_000;

export function createClubsApi(client: AxiosInstance) {
  const crestConfig = { timeout: CREST_TIMEOUT_MS };

  return {
    create: (creation: Schemas['ClubCreation']) =>
      readBody<Club>(client.post('/clubs', creation)),
    rename: (clubId: string, name: string) =>
      readBody<Club>(client.patch(`/clubs/${clubId}`, { name })),
    delete: (clubId: string) =>
      readBody<void>(client.delete(`/clubs/${clubId}`)),
    getCrest: (clubId: string) =>
      readBody<Schemas['Crest']>(
        client.get(`/clubs/${clubId}/crest`, crestConfig),
      ),
    uploadCrest: (clubId: string, imageBase64: string) =>
      readBody<Club>(
        client.put(`/clubs/${clubId}/crest`, { imageBase64 }, crestConfig),
      ),
    deleteCrest: (clubId: string) =>
      readBody<Club>(client.delete(`/clubs/${clubId}/crest`)),
    requestExport: (clubId: string) =>
      readBody<ClubExport>(client.post(`/clubs/${clubId}/exports`)),
    getExport: (clubId: string, exportId: string) =>
      readBody<ClubExport>(client.get(`/clubs/${clubId}/exports/${exportId}`)),
    submitReceipt: (clubId: string, receipt: string) =>
      readBody<Club>(client.put(`/clubs/${clubId}/subscription`, { receipt })),
  };
}
