import fc from 'fast-check';
import { createInMemoryStorage } from '../../../dev/standIns/createInMemoryStorage';
import { buildTestDocument } from '../../../test/documents';
import { DocumentCache } from './DocumentCache';
import { RecordStore } from './RecordStore';

const HOUR_MS = 60 * 60 * 1000;
const PROPERTY_OPTIONS = { seed: 4, numRuns: 40 };

function openCache(storage) {
  return new DocumentCache(new RecordStore(storage, ''), () => {
    throw new Error('unexpected corruption');
  });
}

function buildEvent(id, version, endHour) {
  const end = new Date(endHour * HOUR_MS).toISOString();
  return buildTestDocument('event', 'club', { id: String(id), version, end });
}

/** Batches of writes, each followed by a restart, a compaction or neither. */
const historyArbitrary = fc.array(
  fc.record({
    writes: fc.array(fc.tuple(fc.nat(40), fc.integer({ min: 1, max: 100 })), {
      maxLength: 3,
    }),
    action: fc.constantFrom('none', 'restart', 'compact', 'readRecent'),
  }),
  { maxLength: 250, size: 'max' },
);

function replayHistory(history) {
  const storage = createInMemoryStorage();
  const latestEvents = new Map();
  let cache = openCache(storage);
  let version = 0;
  for (const { writes, action } of history) {
    const events = [...new Map(writes)].map(([id, endHour]) =>
      buildEvent(id, ++version, endHour),
    );
    cache.storeDocuments(events);
    events.forEach(event => latestEvents.set(event.id, event));
    if (action === 'restart') {
      cache = openCache(storage);
    } else if (action === 'compact') {
      cache.compactIndexes();
    } else if (action === 'readRecent') {
      cache.getIndex('club', 'event').loadRecent(2, () => true);
    }
  }
  return { storage, cache, latestEvents };
}

function createLargeCache() {
  const storage = createInMemoryStorage();
  openCache(storage).storeDocuments(
    Array.from({ length: 1000 }, (_, index) =>
      buildEvent(index, index + 1, index),
    ),
  );
  return { storage, cache: openCache(storage) };
}

test('the index holds the latest version of every document after any history', () => {
  fc.assert(
    fc.property(historyArbitrary, history => {
      const { cache, latestEvents } = replayHistory(history);
      expect(cache.getIndex('club', 'event').loadAll()).toEqual(latestEvents);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a partial read finds exactly the events that end after an instant', () => {
  fc.assert(
    fc.property(historyArbitrary, fc.nat(100), (history, hour) => {
      const { storage, latestEvents } = replayHistory(history);
      const filterUpcoming = events =>
        new Map(
          [...events].filter(
            ([, event]) => Date.parse(event.end) > hour * HOUR_MS,
          ),
        );
      const index = openCache(storage).getIndex('club', 'event');
      expect(
        filterUpcoming(index.loadEventsEndingAfter(hour * HOUR_MS)),
      ).toEqual(filterUpcoming(latestEvents));
    }),
    PROPERTY_OPTIONS,
  );
});

test('an older version does not replace a cached document', () => {
  const cache = openCache(createInMemoryStorage());
  cache.storeDocuments([buildEvent(1, 2, 1)]);
  cache.storeDocuments([buildEvent(1, 1, 1)]);
  expect(cache.getDocument('club', '1').version).toBe(2);
});

test('a held document keeps its identity while 1,000 others are read', () => {
  const cache = openCache(createInMemoryStorage());
  const events = Array.from({ length: 1001 }, (_, id) => buildEvent(id, 1, 1));
  cache.storeDocuments(events);

  const [heldEvent] = events.map(({ id }) => cache.getDocument('club', id));

  expect(cache.getDocument('club', '0')).toBe(heldEvent);
});

test('a document keeps its identity between reads', () => {
  const { cache } = createLargeCache();
  expect(cache.getDocument('club', '1')).toBe(cache.getDocument('club', '1'));
});

test.each([
  ['upcoming events', index => index.loadEventsEndingAfter(990 * HOUR_MS)],
  ['recent summaries', index => index.loadRecent(5, () => true)],
])('reading %s of 1,000 takes the head and one segment', (_name, read) => {
  const { storage, cache } = createLargeCache();
  const getString = jest.spyOn(storage, 'getString');
  read(cache.getIndex('club', 'event'));
  expect(getString).toHaveBeenCalledTimes(2);
});

test('storing one document of 1,000 writes less than three times its size', () => {
  const { storage, cache } = createLargeCache();
  const set = jest.spyOn(storage, 'set');
  const event = buildEvent(1, 2000, 1);
  cache.storeDocuments([event]);
  const writtenText = set.mock.calls.map(([, value]) => value).join('');
  expect(writtenText.length).toBeLessThan(3 * JSON.stringify(event).length);
});

test('compaction keeps the key count bounded under repeated edits', () => {
  const storage = createInMemoryStorage();
  const cache = openCache(storage);
  for (let version = 1; version <= 1000; version += 1) {
    cache.storeDocuments([buildEvent(1, version, 1)]);
    cache.compactIndexes();
  }
  expect(storage.getAllKeys().length).toBeLessThan(70);
});
