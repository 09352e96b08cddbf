import { isRecord } from '../../domain/documents/content';
import { isDocumentSummary } from '../../domain/documents/guards';
import type { DocumentSummary } from '../../domain/documents/summary';
import type { RecordStore } from './RecordStore';

const HEAD_KEY = 'head';
const MAX_SEGMENT_SIZE = 50;
const MIN_COMPACTION_SEGMENT_COUNT = 50;
const MIN_ENTRIES_PER_SEGMENT = 10;

/** Segments `first` to `next - 1` exist. */
interface Head {
  first: number;
  next: number;
  entryCount: number;
  /** The latest end of any event in the log. */
  maxEndMs: number;
}

interface Segment {
  summaries: DocumentSummary[];
  /** The latest end of any event in the segments before this one. */
  earlierMaxEndMs: number;
}

const EMPTY_HEAD: Head = { first: 0, next: 0, entryCount: 0, maxEndMs: 0 };

function isHead(value: unknown): value is Head {
  return (
    isRecord(value) &&
    Object.keys(EMPTY_HEAD).every(key => Number.isSafeInteger(value[key]))
  );
}

function isSegment(value: unknown): value is Segment {
  return (
    isRecord(value) &&
    typeof value.earlierMaxEndMs === 'number' &&
    Array.isArray(value.summaries) &&
    value.summaries.every(isDocumentSummary)
  );
}

function getEndMs(summary: DocumentSummary): number {
  return summary.documentType === 'event' ? Date.parse(summary.end) || 0 : 0;
}

/**
 * The summaries of one club's documents of one type, as an append-only log.
 *
 * A change appends one segment, so its cost does not depend on the log's
 * length. The log is read from its newest segment, and only as far as a query
 * needs: recent exercises and upcoming events are in the last few segments.
 */
export class SummaryIndex {
  /** Increases whenever a summary changes. */
  revision = 0;

  private head: Head;
  private readonly summaries = new Map<string, DocumentSummary>();
  private firstLoadedSegment: number;
  private unloadedMaxEndMs: number;

  /** @param recover Reads the summaries from the documents, after corruption. */
  constructor(
    private readonly records: RecordStore,
    private readonly recover: () => DocumentSummary[],
  ) {
    let isCorrupt = false;
    this.head =
      records.read(HEAD_KEY, isHead, () => (isCorrupt = true)) ?? EMPTY_HEAD;
    this.firstLoadedSegment = this.head.next;
    this.unloadedMaxEndMs = this.head.maxEndMs;
    if (isCorrupt) {
      this.rebuild();
    }
  }

  append(summaries: DocumentSummary[]): void {
    this.head = this.writeSegments(this.head, summaries);
    this.merge(summaries);
    this.revision += 1;
  }

  /** Every summary, the deleted ones included. */
  loadAll(): ReadonlyMap<string, DocumentSummary> {
    return this.loadUntil(() => false);
  }

  /** At least the events that end after `instantMs`. */
  loadEventsEndingAfter(
    instantMs: number,
  ): ReadonlyMap<string, DocumentSummary> {
    return this.loadUntil(() => this.unloadedMaxEndMs <= instantMs);
  }

  /** At least the `count` most recently changed summaries that match. */
  loadRecent(
    count: number,
    isMatch: (summary: DocumentSummary) => boolean,
  ): ReadonlyMap<string, DocumentSummary> {
    let matchCount = 0;
    return this.loadUntil(addedSummaries => {
      matchCount += addedSummaries.filter(isMatch).length;
      return matchCount >= count;
    });
  }

  /** Rewrites a log of many small segments. The cost per change is constant. */
  compactIfFragmented(): void {
    const { first, next, entryCount } = this.head;
    const maxSegmentCount =
      MIN_COMPACTION_SEGMENT_COUNT + entryCount / MIN_ENTRIES_PER_SEGMENT;
    if (next - first > maxSegmentCount) {
      this.loadAll();
      this.rewrite();
    }
  }

  private loadUntil(
    isSufficient: (addedSummaries: DocumentSummary[]) => boolean,
  ): ReadonlyMap<string, DocumentSummary> {
    let addedSummaries = Array.from(this.summaries.values());
    while (
      this.firstLoadedSegment > this.head.first &&
      !isSufficient(addedSummaries)
    ) {
      const key = String(this.firstLoadedSegment - 1);
      const segment = this.records.read(key, isSegment);
      if (segment === undefined) {
        this.rebuild();
        break;
      }
      addedSummaries = this.merge(segment.summaries);
      this.firstLoadedSegment -= 1;
      this.unloadedMaxEndMs = segment.earlierMaxEndMs;
    }
    return this.summaries;
  }

  /** Keeps the highest version of each, and returns those with a new id. */
  private merge(summaries: DocumentSummary[]): DocumentSummary[] {
    return summaries.filter(summary => {
      const loaded = this.summaries.get(summary.id);
      if (loaded === undefined || summary.version > loaded.version) {
        this.summaries.set(summary.id, summary);
      }
      return loaded === undefined;
    });
  }

  /** The head is written last, so an interrupted write leaves the log intact. */
  private writeSegments(head: Head, summaries: DocumentSummary[]): Head {
    let { next, maxEndMs } = head;
    for (let start = 0; start < summaries.length; start += MAX_SEGMENT_SIZE) {
      const segment: Segment = {
        summaries: summaries.slice(start, start + MAX_SEGMENT_SIZE),
        earlierMaxEndMs: maxEndMs,
      };
      this.records.write(String(next), segment);
      next += 1;
      maxEndMs = Math.max(maxEndMs, ...segment.summaries.map(getEndMs));
    }
    const entryCount = head.entryCount + summaries.length;
    const newHead = { first: head.first, next, entryCount, maxEndMs };
    this.records.write(HEAD_KEY, newHead);
    return newHead;
  }

  /** Replaces the log by the summaries in memory, which must be complete. */
  private rewrite(): void {
    const { first, next } = this.head;
    const summaries = Array.from(this.summaries.values()).sort(
      (a, b) => getEndMs(a) - getEndMs(b) || a.version - b.version,
    );
    this.head = this.writeSegments(
      { ...EMPTY_HEAD, first: next, next },
      summaries,
    );
    this.firstLoadedSegment = next;
    for (let segment = first; segment < next; segment += 1) {
      this.records.remove(String(segment));
    }
  }

  private rebuild(): void {
    this.merge(this.recover());
    this.firstLoadedSegment = this.head.first;
    this.rewrite();
  }
}
