import type { SyncPage } from '../../src/api/types';
import { isClubDocument } from '../../src/domain/documents/guards';
import { getDocumentTitle } from '../../src/domain/documents/labels';
import type { ClubDocument } from '../../src/domain/documents/types';
import type { Database } from './Database';
import {
  createValidationError,
  HttpError,
  respond,
  type HttpRequest,
  type HttpResponse,
  type Routes,
} from './http';
import { writeDocument } from './writeDocument';

const PAGE_SIZE = 500;
const MAX_TITLE_LENGTH = 80;

/** Checks the rules that screens meet, and not the whole schema. */
function readDocument({ body }: HttpRequest): ClubDocument {
  if (!isClubDocument(body)) {
    throw createValidationError('documentType');
  }
  const titleLength = [...getDocumentTitle(body)].length;
  if (titleLength === 0 || titleLength > MAX_TITLE_LENGTH) {
    throw createValidationError('title');
  }
  if (
    body.documentType === 'event' &&
    Date.parse(body.end) <= Date.parse(body.start)
  ) {
    throw createValidationError('end');
  }
  return body;
}

function assertSameIdentity(stored: ClubDocument, write: ClubDocument): void {
  if (
    stored.clubId !== write.clubId ||
    stored.documentType !== write.documentType
  ) {
    throw new HttpError(409, 'document_identity_mismatch');
  }
  if (
    stored.documentType === 'exercise' &&
    write.documentType === 'exercise' &&
    stored.frames.length > 0 &&
    stored.sport !== write.sport
  ) {
    throw createValidationError('sport');
  }
}

/** The last version read of each club. */
function parseSince(since = '{}'): (clubId: string) => number {
  if (!since.startsWith('{')) {
    return () => Date.parse(since) * 1000;
  }
  const versions: Record<string, number> = JSON.parse(since);
  return clubId => versions[clubId] ?? 0;
}

export function createDocumentRoutes(database: Database): Routes {
  function applyWrite(request: HttpRequest, write: ClubDocument): HttpResponse {
    const { membership, club } = database.requireMember(request, write.clubId);
    if (membership.role === 'viewer') {
      return new HttpError(403, 'role_forbidden').response;
    }
    database.requireSubscription(club);
    const stored = database.documents.get(write.id);
    if (stored) {
      assertSameIdentity(stored, write);
    }
    return respond(writeDocument(database, membership.userId!, write));
  }

  return {
    'PUT /docs/:type/:id': request => {
      const user = database.requireUser(request);
      const write = readDocument(request);
      database.requireMember(request, write.clubId);
      const key = `${user.id}/${request.idempotencyKey}`;
      const response = database.outcomes.get(key) ?? applyWrite(request, write);
      if (request.idempotencyKey) {
        database.outcomes.set(key, response);
      }
      return response;
    },

    'GET /sync': request => {
      const user = database.requireUser(request);
      const clubs = [...database.clubs.values()].filter(club =>
        database.findMember(club.id, user.id),
      );
      const getVersion = parseSince(request.query.since);
      const versions = new Map(clubs.map(({ id }) => [id, getVersion(id)]));
      const changes = [...database.documents.values()]
        .filter(item => item.version > (versions.get(item.clubId) ?? Infinity))
        .sort((first, second) => first.version - second.version);
      const documents = changes.slice(0, PAGE_SIZE);
      documents.forEach(item => versions.set(item.clubId, item.version));

      const page: SyncPage = {
        cursor: JSON.stringify(Object.fromEntries(versions)),
        hasMore: changes.length > documents.length,
        remainingCount: changes.length - documents.length || undefined,
        serverTime: database.getTimestamp(),
        user,
        clubs: clubs.map(club => database.presentClub(club)),
        memberships: clubs
          .flatMap(club => database.listMemberships(club.id))
          .map(membership => database.presentMembership(membership)),
        documents,
      };
      return respond(page);
    },
  };
}
