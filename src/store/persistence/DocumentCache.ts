import { isClubDocument } from '../../domain/documents/guards';
import {
  summarizeDocument,
  type DocumentSummary,
} from '../../domain/documents/summary';
import type { ClubDocument, DocumentType } from '../../domain/documents/types';
import type { RecordStore } from './RecordStore';
import { SummaryIndex } from './SummaryIndex';

const CURSOR_KEY = 'cursor';

function isString(value: unknown): value is string {
  return typeof value === 'string';
}

/**
 * One user's copy of the server's documents. It reads nothing until asked, so
 * launch does not depend on its size. All of it can be downloaded again.
 */
export class DocumentCache {
  private readonly indexes = new Map<string, SummaryIndex>();
  /** Selectors need a document to keep its identity for as long as anything holds it. */
  private readonly parsedDocuments = new Map<string, WeakRef<ClubDocument>>();

  /** @param onCorruption Called after the cursor is reset, to start a pull. */
  constructor(
    private readonly records: RecordStore,
    private readonly onCorruption: () => void,
  ) {}

  getCursor(): string | undefined {
    return this.records.read(CURSOR_KEY, isString);
  }

  setCursor(cursor: string): void {
    this.records.write(CURSOR_KEY, cursor);
  }

  /** Makes the next pull start from the beginning of every club. */
  resetCursor(): void {
    this.records.remove(CURSOR_KEY);
  }

  getDocument(clubId: string, id: string): ClubDocument | undefined {
    const key = `${clubId}/${id}`;
    const parsedDocument = this.parsedDocuments.get(key)?.deref();
    if (parsedDocument !== undefined) {
      return parsedDocument;
    }
    const document = this.readDocument(clubId, id);
    if (document !== undefined) {
      this.parsedDocuments.set(key, new WeakRef(document));
    }
    return document;
  }

  getIndex(clubId: string, type: DocumentType): SummaryIndex {
    const name = `${clubId}/index/${type}`;
    let index = this.indexes.get(name);
    if (index === undefined) {
      index = new SummaryIndex(this.records.createScope(name), () =>
        this.recoverSummaries(clubId, type),
      );
      this.indexes.set(name, index);
    }
    return index;
  }

  /**
   * Stores each document whose version exceeds the cached one, and returns
   * their count. Summaries go first: after an interruption the documents still
   * count as older, so the repeated pull or acknowledgement completes both.
   */
  storeDocuments(documents: ClubDocument[]): number {
    const newerDocuments = documents.filter(
      ({ clubId, id, version }) =>
        version > (this.readDocument(clubId, id)?.version ?? 0),
    );
    const batches = new Map<SummaryIndex, DocumentSummary[]>();
    for (const document of newerDocuments) {
      const index = this.getIndex(document.clubId, document.documentType);
      const batch = batches.get(index) ?? [];
      batch.push(summarizeDocument(document));
      batches.set(index, batch);
    }
    batches.forEach((summaries, index) => index.append(summaries));
    for (const document of newerDocuments) {
      this.getDocumentRecords(document.clubId).write(document.id, document);
      this.parsedDocuments.delete(`${document.clubId}/${document.id}`);
    }
    return newerDocuments.length;
  }

  compactIndexes(): void {
    this.indexes.forEach(index => index.compactIfFragmented());
  }

  /**
   * Removes the cursor, then the documents, then their summaries, so that an
   * interruption leaves nothing that a later pull would skip.
   */
  dropClub(clubId: string): void {
    this.resetCursor();
    this.getDocumentRecords(clubId).clear();
    this.records.createScope(clubId).clear();
    this.indexes.clear();
    this.parsedDocuments.clear();
  }

  clear(): void {
    this.resetCursor();
    const clubIds = this.records.listKeys().flatMap(key => key.split('/', 1));
    new Set(clubIds).forEach(clubId => this.dropClub(clubId));
  }

  private getDocumentRecords(clubId: string): RecordStore {
    return this.records.createScope(`${clubId}/document`);
  }

  private readDocument(clubId: string, id: string): ClubDocument | undefined {
    const records = this.getDocumentRecords(clubId);
    return records.read(id, isClubDocument, () => {
      this.reportCorruption();
      records.remove(id);
    });
  }

  private recoverSummaries(
    clubId: string,
    type: DocumentType,
  ): DocumentSummary[] {
    this.reportCorruption();
    return this.getDocumentRecords(clubId)
      .readAll(isClubDocument, () => this.reportCorruption())
      .filter(document => document.documentType === type)
      .map(summarizeDocument);
  }

  private reportCorruption(): void {
    this.resetCursor();
    this.onCorruption();
  }
}
