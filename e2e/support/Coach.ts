import { randomUUID } from 'node:crypto';
import type {
  Club,
  ClubDocument,
  DocumentContent,
  DocumentOfType,
  DocumentType,
  Role,
} from '../../src/domain/documents/types';
import type { components } from '../../src/generated/api';
import { Account } from './Account';
import { getDefaultContent } from './defaultContent';

type SyncPage = components['schemas']['SyncPage'];

/** A member of a club. */
export class Coach extends Account {
  constructor(
    account: Account,
    readonly club: Club,
  ) {
    super(account.server, account, account.auth);
  }

  /** Creates a document; `content` overrides the fields of a minimal valid one. */
  createDocument<Type extends DocumentType>(
    documentType: Type,
    content: Partial<DocumentContent<Type>> & { id?: string } = {},
  ): Promise<DocumentOfType<Type>> {
    return this.saveDocument({
      id: randomUUID(),
      documentType,
      clubId: this.club.id,
      version: 0,
      deleted: false,
      ...getDefaultContent()[documentType],
      ...content,
    } as unknown as DocumentOfType<Type>);
  }

  /** Writes a whole document, as an edit on another device would. */
  async saveDocument<Document extends ClubDocument>(
    document: Document,
  ): Promise<Document> {
    const result = await this.request<{ document: Document }>(
      'PUT',
      `/docs/${document.documentType}/${document.id}`,
      { ...document, updatedAt: new Date().toISOString() },
      { 'Idempotency-Key': randomUUID() },
    );
    return result.document;
  }

  /** Returns the server's documents of one type, deleted ones included. */
  async listDocuments<Type extends DocumentType>(documentType: Type) {
    const { documents } = await this.request<SyncPage>('GET', '/sync');
    return documents.filter(
      (document): document is DocumentOfType<Type> =>
        document.documentType === documentType,
    );
  }

  /** Changes the role of another member. This coach must be an admin. */
  async setRole(member: Account, role: Role) {
    const { memberships } = await this.request<SyncPage>('GET', '/sync');
    const membership = memberships.find(
      ({ userId }) => userId === member.auth.user.id,
    );
    await this.request('PATCH', `/memberships/${membership?.id}`, { role });
  }

  /** Invites `email`, and returns the deep link that the mailed page opens. */
  async invite(email: string, role: 'editor' | 'viewer'): Promise<string> {
    await this.request('POST', `/clubs/${this.club.id}/invites`, {
      email,
      role,
    });
    return this.server.waitForInviteLink(email);
  }

  /** Moves the end of the club's trial into the past. */
  async expireTrial() {
    await this.request('PUT', `/dev/clubs/${this.club.id}/subscription`, {
      trialEndsAt: new Date(Date.now() - 60_000).toISOString(),
    });
  }
}
