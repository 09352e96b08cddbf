import { TestDevice } from '../../../test/TestDevice';
import { PREFERENCES } from '../preferences';
import { listLiveSummaries } from '../selectors/summaries';
import {
  readPersistedValue,
  writePersistedValue,
} from '../thunks/persistedValues';

const CORRUPT_VALUES = ['{"id":"trunc', 'null', '{"id":7}'];

let device;
let note;
let editedNote;

beforeEach(async () => {
  device = new TestDevice();
  note = await device.pullNewNote({ title: 'Cached' });
  editedNote = await device.pullNewNote();
  device.saveNote(editedNote.id, { title: 'Unsent' });
});

function restartWithCorruptRecord(keySuffix, value = CORRUPT_VALUES[0]) {
  const [storage, key] = Object.values(device.storages)
    .flatMap(item => item.getAllKeys().map(name => [item, name]))
    .find(([, name]) => name.endsWith(keySuffix));
  storage.set(key, value);
  device.restart();
}

function listTitles() {
  return listLiveSummaries(device.getSource('note'))
    .map(({ title }) => title)
    .sort();
}

describe.each(CORRUPT_VALUES)('with %s in place of', value => {
  test.each([
    ['a document', () => `document/${note.id}`],
    ['an index segment', () => 'index/note/0'],
    ['the index head', () => 'index/note/head'],
    ['the cursor', () => 'cursor'],
    ['the account', () => 'account'],
  ])(
    '%s, the queue is sent and the cache is complete again',
    async (_name, getKey) => {
      restartWithCorruptRecord(getKey(), value);
      listTitles();
      device.getNote(note.id);
      await device.sync();
      device.restart();

      expect(device.club.listDocuments('note')[1].title).toBe('Unsent');
      expect(device.getNote(note.id)).toEqual(note);
      expect(listTitles()).toEqual(['Cached', 'Unsent']);
    },
  );
});

test('a corrupt index is rebuilt from the documents without a network', () => {
  restartWithCorruptRecord('index/note/0');
  expect(listTitles()).toEqual(['Cached', 'Unsent']);
});

test('a corrupt document requests a sync', async () => {
  restartWithCorruptRecord(`document/${note.id}`);
  device.getNote(note.id);
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(device.state.sync.requestCount).toBe(1);
});

test('an emptied cache is pulled again', async () => {
  const { cacheStorage } = device.storages;
  cacheStorage.getAllKeys().forEach(key => cacheStorage.remove(key));
  device.restart();
  await device.sync();
  expect(listTitles()).toEqual(['Cached', 'Unsent']);
});

test('a corrupt mutation is reported, and the others are kept', () => {
  device.saveNote(note.id, { title: 'Later' });
  restartWithCorruptRecord('mutation/1');
  expect(device.state.notices).toEqual([{ kind: 'recordUnreadable' }]);
  expect(device.state.mutationQueue).toMatchObject([
    { document: { title: 'Later' } },
  ]);
});

test('a preference outside its schema reads as its default', () => {
  device.dispatch(writePersistedValue(PREFERENCES.themeMode, 'dark'));
  restartWithCorruptRecord('themeMode', '"sepia"');
  expect(
    readPersistedValue(device.dataLayer.persistence, PREFERENCES.themeMode),
  ).toBe('system');
});
