import { randomUUID } from 'node:crypto';
import { DOCUMENT_TYPES } from '../../src/domain/documents/guards';
import type { ClubDocument, Note } from '../../src/domain/documents/types';
import { buildTestDocument } from '../documents';
import {
  createAccount,
  createAdmin,
  createMember,
  type Admin,
} from './accounts';
import type { ServerDriver } from './ServerDriver';

const DAY_MS = 24 * 60 * 60 * 1000;

function getTimestamp(offsetMs: number): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function describeDocumentContract(driver: ServerDriver) {
  let admin: Admin;

  const buildNote = (fields: Partial<Note> = {}) =>
    buildTestDocument('note', admin.club.id, fields);
  const put = (document: ClubDocument, key = randomUUID()) =>
    admin.api.documents.put(document, key);

  /** A note that was edited a minute ago, and the version before that edit. */
  async function createEditedNote() {
    const original = (await put(buildNote())).document as Note;
    const updatedAt = getTimestamp(-60_000);
    const edit = await put({ ...original, body: 'first', updatedAt });
    return { original, stored: edit.document as Note };
  }

  describe('writing', () => {
    beforeEach(async () => {
      admin = await createAdmin(driver);
    });
    afterEach(() => driver.setClock(null));

    test.each(DOCUMENT_TYPES)('a new %s is stored', async type => {
      const { updatedAt, version, ...fields } = buildTestDocument(
        type,
        admin.club.id,
      );
      const result = await put({ ...fields, updatedAt, version });
      expect(result).toMatchObject({
        outcome: 'stored',
        document: { ...fields, authorId: admin.auth.user.id },
      });
      expect(result.document.version).toBeGreaterThan(version);
    });

    test('an edit of the stored version is stored whatever its updatedAt', async () => {
      const { stored } = await createEditedNote();
      const updatedAt = getTimestamp(-DAY_MS);
      const result = await put({ ...stored, body: 'second', updatedAt });
      expect(result).toMatchObject({
        outcome: 'stored',
        document: { body: 'second' },
      });
      expect(result.conflictCopy).toBeUndefined();
    });

    test('a later concurrent edit wins, and the stored one becomes a copy', async () => {
      const { original } = await createEditedNote();
      expect(await put({ ...original, body: 'second' })).toMatchObject({
        outcome: 'stored',
        document: { body: 'second' },
        conflictCopy: { body: 'first', conflictSourceId: original.id },
      });
    });

    test('an earlier concurrent edit becomes a copy', async () => {
      const { original } = await createEditedNote();
      const updatedAt = getTimestamp(-DAY_MS);
      expect(
        await put({ ...original, body: 'second', updatedAt }),
      ).toMatchObject({
        outcome: 'superseded',
        document: { body: 'first' },
        conflictCopy: { body: 'second', conflictSourceId: original.id },
      });
    });

    test('the stored document wins a tie', async () => {
      const { original, stored } = await createEditedNote();
      const { updatedAt } = stored;
      const result = await put({ ...original, body: 'second', updatedAt });
      expect(result.outcome).toBe('superseded');
    });

    test('concurrent edits with equal content make no copy', async () => {
      const { original } = await createEditedNote();
      const updatedAt = getTimestamp(-DAY_MS);
      const result = await put({ ...original, body: 'first', updatedAt });
      expect(result.outcome).toBe('stored');
      expect(result.conflictCopy).toBeUndefined();
    });

    test('the copy of a losing delete stays deleted', async () => {
      const { original } = await createEditedNote();
      const updatedAt = getTimestamp(-DAY_MS);
      expect(
        await put({ ...original, deleted: true, updatedAt }),
      ).toMatchObject({
        document: { deleted: false },
        conflictCopy: { deleted: true },
      });
    });

    test('a write that omits conflictSourceId makes a copy ordinary', async () => {
      const { original } = await createEditedNote();
      const { conflictCopy } = await put({ ...original, body: 'second' });
      const result = await put({
        ...conflictCopy!,
        conflictSourceId: undefined,
      });
      expect(result.document.conflictSourceId).toBeUndefined();
    });

    test('an updatedAt in the future is clamped to the server time', async () => {
      const { document } = await put(
        buildNote({ updatedAt: getTimestamp(DAY_MS) }),
      );
      expect(Date.parse(document.updatedAt)).toBeLessThanOrEqual(Date.now());
    });

    test('a repeated key returns the version of its own write', async () => {
      const note = buildNote();
      const key = randomUUID();
      const first = await put(note, key);
      await put({ ...(first.document as Note), body: 'later' });
      expect(await put(note, key)).toEqual(first);
    });

    test('a refusal of the role is repeated for its key after a promotion', async () => {
      const viewer = await createMember(driver, admin, 'viewer');
      const note = buildNote();
      const write = () => viewer.api.documents.put(note, note.id);
      await expect(write()).rejects.toMatchObject({ status: 403 });
      await admin.api.memberships.changeRole(viewer.membership.id, 'editor');
      await expect(write()).rejects.toMatchObject({ code: 'role_forbidden' });
    });

    test('a 402 is not repeated for its key once the club is active', async () => {
      const note = buildNote();
      const key = randomUUID();
      await driver.setClock(new Date(Date.now() + 31 * DAY_MS));
      await expect(put(note, key)).rejects.toMatchObject({ status: 402 });
      const receipt = `fake:${key}:active:${getTimestamp(60 * DAY_MS)}`;
      await admin.api.clubs.submitReceipt(admin.club.id, receipt);
      expect((await put(note, key)).outcome).toBe('stored');
    });

    test('a write by a non-member gives membership_revoked', async () => {
      const { api } = await createAccount(driver);
      await expect(api.documents.put(buildNote(), 'key')).rejects.toMatchObject(
        {
          status: 403,
          code: 'membership_revoked',
        },
      );
    });

    test('a document cannot change its type', async () => {
      const { id, clubId, version } = (await put(buildNote())).document;
      await expect(
        put(buildTestDocument('team', clubId, { id, version })),
      ).rejects.toMatchObject({
        status: 409,
        code: 'document_identity_mismatch',
      });
    });

    test('an invalid document gives 422 with the field', async () => {
      await expect(
        put(buildNote({ title: 'x'.repeat(81) })),
      ).rejects.toMatchObject({
        status: 422,
        fields: { title: expect.any(String) },
      });
    });
  });

  describe('reading', () => {
    beforeEach(async () => {
      admin = await createAdmin(driver);
    });

    test('a cursor gives only the later changes', async () => {
      await put(buildNote());
      const { cursor } = await admin.api.documents.pull();
      const { document } = await put(buildNote());
      expect((await admin.api.documents.pull(cursor)).documents).toEqual([
        document,
      ]);
    });

    test('a newly joined club starts from its beginning', async () => {
      const { document } = await put(buildNote());
      const { api, email, club } = await createAdmin(driver);
      await api.documents.put(buildNote({ clubId: club.id }), 'key');
      const { cursor } = await api.documents.pull();
      await admin.api.invites.create(admin.club.id, { email, role: 'viewer' });
      await api.invites.accept(await driver.readMail(email, 'inviteToken'));
      expect((await api.documents.pull(cursor)).documents).toEqual([document]);
    });

    test('a page ends at 500 documents', async () => {
      for (let count = 0; count < 502; count += 1) {
        await put(buildNote());
      }
      const firstPage = await admin.api.documents.pull();
      const secondPage = await admin.api.documents.pull(firstPage.cursor);
      expect(firstPage).toMatchObject({ hasMore: true, remainingCount: 2 });
      expect(firstPage.documents).toHaveLength(500);
      expect(secondPage.hasMore).toBe(false);
      expect(secondPage.documents).toHaveLength(2);
    });

    test('a revoked member reads nothing of the club', async () => {
      const editor = await createMember(driver, admin, 'editor');
      await put(buildNote());
      await admin.api.memberships.remove(editor.membership.id);
      expect(await editor.api.documents.pull()).toMatchObject({
        clubs: [],
        memberships: [],
        documents: [],
      });
    });
  });
}
