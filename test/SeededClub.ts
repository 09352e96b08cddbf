import { v4 as createUuid } from 'uuid';
import type { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { addInvite } from '../dev/inMemoryServer/staffRoutes';
import { writeDocument } from '../dev/inMemoryServer/writeDocument';
import type {
  Club,
  ClubDocument,
  DocumentOfType,
  DocumentType,
  Membership,
  Role,
  User,
} from '../src/domain/documents/types';
import { buildTestDocument } from './documents';

export const PASSWORD = 'correct-horse-battery';

/** Adds an onboarded user with a confirmed address and the password `PASSWORD`. */
export function seedUser(
  server: InMemoryServer,
  fields: Partial<User> = {},
): User {
  const email = `coach${server.database.users.size + 1}@club.example`;
  return Object.assign(server.database.addUser(email, PASSWORD), {
    displayName: 'Alex Morgan',
    isEmailConfirmed: true,
    ...fields,
  });
}

/** A club on the in-memory server. Each change reaches a running app. */
export class SeededClub {
  readonly id = createUuid();
  readonly record: Club;

  constructor(
    private readonly server: InMemoryServer,
    readonly owner: User,
    name = 'Riverside FC',
  ) {
    this.record = server.database.addClub(owner, this.id, name);
  }

  /** `fields` overrides those of a minimal valid document. */
  createDocument<Type extends DocumentType>(
    documentType: Type,
    fields: Partial<DocumentOfType<Type>> = {},
  ): DocumentOfType<Type> {
    return this.saveDocument(buildTestDocument(documentType, this.id, fields));
  }

  /** Writes a whole document, as an edit on another device would. */
  saveDocument<Document extends ClubDocument>(document: Document): Document {
    const { database } = this.server;
    const write = { ...document, updatedAt: database.getTimestamp() };
    const result = writeDocument(database, this.owner.id, write);
    this.server.announceChange();
    return result.document as Document;
  }

  /** The server's documents of one type, deleted ones included. */
  listDocuments<Type extends DocumentType>(type: Type): DocumentOfType<Type>[] {
    return [...this.server.database.documents.values()].filter(
      (document): document is DocumentOfType<Type> =>
        document.clubId === this.id && document.documentType === type,
    );
  }

  /** Adds `user` to the staff, or changes their role. */
  setRole(user: User, role: Role): Membership {
    const { database } = this.server;
    const membership =
      database.findMember(this.id, user.id) ??
      database.addMember(this.id, user, role);
    membership.role = role;
    this.server.announceChange();
    return membership;
  }

  revoke(user: User): void {
    const { database } = this.server;
    database.memberships.delete(database.findMember(this.id, user.id)!.id);
    this.server.announceChange();
  }

  /** Returns the token of the mailed link. */
  invite(email: string, role: Exclude<Role, 'admin'>): string {
    addInvite(this.server.database, this.id, { email, role });
    this.server.announceChange();
    return this.server.database.mails.at(-1)!.token;
  }

  update(fields: Partial<Club>): void {
    Object.assign(this.record, fields);
    this.server.announceChange();
  }

  expireTrial(): void {
    this.update({ trialEndsAt: this.server.database.getTimestamp(-60_000) });
  }
}
