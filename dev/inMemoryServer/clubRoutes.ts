import { v4 as createUuid } from 'uuid';
import type { Schemas } from '../../src/api/types';
import type { Database } from './Database';
import { HttpError, NO_CONTENT, respond, type Routes } from './http';

const FAKE_RECEIPT_PATTERN = /^fake:[^:]+:(active|canceled|expired):(.+)$/;

export function createClubRoutes(database: Database): Routes {
  function createExport(clubId: string, id: string): Schemas['ClubExport'] {
    return {
      id,
      clubId,
      status: 'pending',
      createdAt: database.getTimestamp(),
    };
  }

  return {
    'GET /capabilities': () => respond({ isPurchaseAvailable: true }),

    'POST /clubs': request => {
      const user = database.requireUser(request);
      const { id, name } = request.body as Schemas['ClubCreation'];
      const club = database.clubs.get(id) ?? database.addClub(user, id, name);
      if (club.ownerId !== user.id) {
        throw new HttpError(409, 'club_id_taken');
      }
      return respond(database.presentClub(club));
    },

    'PATCH /clubs/:id': (request, clubId) => {
      const club = database.requireAdmin(request, clubId);
      club.name = (request.body as Schemas['ClubUpdate']).name;
      return respond(database.presentClub(club));
    },

    'DELETE /clubs/:id': (request, clubId) => {
      database.requireAdmin(request, clubId);
      database.clubs.delete(clubId);
      database
        .listMemberships(clubId)
        .forEach(({ id }) => database.memberships.delete(id));
      return NO_CONTENT;
    },

    'PUT /clubs/:id/subscription': (request, clubId) => {
      const club = database.requireAdmin(request, clubId);
      const { receipt } = request.body as Schemas['ReceiptSubmission'];
      const [, status, expiresAt] = FAKE_RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!status) {
        throw new HttpError(422, 'invalid_receipt');
      }
      club.subscriptionStatus = status as Schemas['SubscriptionStatus'];
      club.subscriptionExpiresAt = expiresAt;
      return respond(database.presentClub(club));
    },

    'GET /clubs/:id/crest': (request, clubId) => {
      database.requireMember(request, clubId);
      const crest = database.crests.get(clubId);
      if (!crest) {
        throw new HttpError(404, 'not_found');
      }
      return respond(crest);
    },

    'PUT /clubs/:id/crest': (request, clubId) => {
      const club = database.requireAdmin(request, clubId);
      const { imageBase64 } = request.body as Schemas['CrestUpload'];
      club.crestVersion = createUuid();
      database.crests.set(clubId, {
        crestVersion: club.crestVersion,
        contentType: 'image/png',
        imageBase64,
      });
      return respond(database.presentClub(club));
    },

    'DELETE /clubs/:id/crest': (request, clubId) => {
      const club = database.requireAdmin(request, clubId);
      club.crestVersion = undefined;
      database.crests.delete(clubId);
      return respond(database.presentClub(club));
    },

    'POST /clubs/:id/exports': (request, clubId) => {
      database.requireAdmin(request, clubId);
      return { status: 202, body: createExport(clubId, createUuid()) };
    },

    'GET /clubs/:id/exports/:exportId': (request, clubId, exportId) => {
      database.requireAdmin(request, clubId);
      return respond({
        ...createExport(clubId, exportId),
        status: 'ready',
        downloadUrl: `https://files.test/${exportId}.json`,
      });
    },
  };
}
