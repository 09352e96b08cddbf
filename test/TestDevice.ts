import type { AxiosAdapter } from 'axios';
import { InMemoryServer } from '../dev/inMemoryServer/InMemoryServer';
import { saveSignIn } from '../dev/saveSignIn';
import { createInMemoryStorage } from '../dev/standIns/createInMemoryStorage';
import type { DocumentType, Note, Role } from '../src/domain/documents/types';
import type { AppThunk } from '../src/store/createStore';
import { selectDocumentOfType } from '../src/store/selectors/documents';
import { selectSummarySource } from '../src/store/selectors/summaries';
import { toDocumentEdit, updateDocuments } from '../src/store/thunks/documents';
import { createDataLayer, type DataLayer } from '../src/sync/createDataLayer';
import { synchronize } from '../src/sync/synchronize';
import { SeededClub, seedUser } from './SeededClub';

/** The data layer without React, signed in to a club on the in-memory server. */
export class TestDevice {
  readonly server = new InMemoryServer();
  readonly user = seedUser(this.server);
  readonly club = new SeededClub(this.server, seedUser(this.server));
  readonly storages = {
    storage: createInMemoryStorage(),
    cacheStorage: createInMemoryStorage(),
    secureStorage: createInMemoryStorage(),
  };
  adapter: AxiosAdapter = this.server.adapter;
  clockErrorMs = 0;
  dataLayer!: DataLayer;

  constructor(role: Role = 'editor') {
    this.club.setRole(this.user, role);
    saveSignIn(this.storages, this.server.database.addSignIn(this.user));
    this.restart();
  }

  get state() {
    return this.dataLayer.store.getState();
  }

  restart(): void {
    this.dataLayer = createDataLayer({
      ...this.storages,
      serverUrl: '',
      adapter: config => this.adapter(config),
      getDeviceTimeMs: () => Date.now() + this.clockErrorMs,
    });
  }

  dispatch<Result>(thunk: AppThunk<Result>): Result {
    return this.dataLayer.store.dispatch(thunk);
  }

  /** Resolves with the success of one sync run. */
  sync(): Promise<boolean> {
    return synchronize(this.dataLayer).then(
      () => true,
      () => false,
    );
  }

  /** Creates a note on the server and pulls it. */
  async pullNewNote(
    fields: Partial<Note> = {},
    club = this.club,
  ): Promise<Note> {
    const note = club.createDocument('note', fields);
    await this.sync();
    return note;
  }

  getNote(id: string): Note | undefined {
    const { persistence } = this.dataLayer;
    return selectDocumentOfType(this.state, persistence, 'note', id);
  }

  saveNote(id: string, fields: Partial<Note>): void {
    this.dispatch(updateDocuments([id], toDocumentEdit<'note'>(fields)));
  }

  getSource(type: DocumentType) {
    const { persistence } = this.dataLayer;
    return selectSummarySource(this.state, persistence, this.club.id, type);
  }

  /** The server applies the next request, and its response does not arrive. */
  loseNextResponse(): void {
    this.adapter = async config => {
      this.adapter = this.server.adapter;
      await this.server.adapter(config);
      throw new Error('lost response');
    };
  }

  listIdempotencyKeys(): string[] {
    return this.server.requests.flatMap(
      request => request.idempotencyKey ?? [],
    );
  }
}
