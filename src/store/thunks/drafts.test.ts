import { TestDevice } from '../../../test/TestDevice';
import { StorageError } from '../persistence/RecordStore';
import {
  createDocuments,
  createDraft,
  deleteDocuments,
  replaceDocuments,
  toDocumentEdit,
} from './documents';
import { closeDraft, editDraft, openDraft, saveDraft } from './drafts';

let device;
let note;

beforeEach(async () => {
  device = new TestDevice();
  note = await device.pullNewNote({ body: 'original' });
  device.dispatch(openDraft(note));
});

function typeIntoDraft(fields) {
  device.dispatch(editDraft(note.id, toDocumentEdit(fields)));
}

async function saveAndListServerNotes() {
  device.dispatch(saveDraft(note.id));
  await device.sync();
  return device.club.listDocuments('note');
}

/** Lets `count` more writes succeed. */
function fillStorageAfter(count) {
  const { storage } = device.storages;
  const { set } = storage;
  let remainingCount = count;
  storage.set = (key, value) => {
    if (remainingCount-- <= 0) {
      throw new Error('disk full');
    }
    set(key, value);
  };
}

test('a draft survives a restart', () => {
  typeIntoDraft({ body: 'typed' });
  device.restart();
  expect(device.state.drafts[note.id]).toMatchObject({
    isDirty: true,
    document: { body: 'typed' },
  });
});

test('a draft of a document that was never saved survives a restart', () => {
  const id = device.dispatch(createDraft('note', { title: 'New', body: '' }));
  device.restart();
  expect(device.state.drafts[id].document.title).toBe('New');
});

test('a draft that is edited back to its original is clean', () => {
  typeIntoDraft({ body: 'typed' });
  typeIntoDraft({ body: 'original' });
  expect(device.state.drafts[note.id].isDirty).toBe(false);
});

test('a clean draft lasts until its last screen closes', () => {
  device.dispatch(openDraft(note));
  device.dispatch(closeDraft(note.id));
  expect(device.state.drafts).toHaveProperty([note.id]);
  device.dispatch(closeDraft(note.id));
  expect(device.state.drafts).toEqual({});
});

test('saving a clean draft queues nothing', () => {
  device.dispatch(saveDraft(note.id));
  expect(device.state.mutationQueue).toEqual([]);
});

test('a draft saves with the version that it opened, so a newer edit is kept', async () => {
  device.club.saveDocument({ ...note, body: 'theirs' });
  await device.sync();
  typeIntoDraft({ body: 'mine' });
  const notes = await saveAndListServerNotes();
  expect(notes.map(({ body }) => body).sort()).toEqual(['mine', 'theirs']);
});

test('a draft takes the version of its own acknowledged save', async () => {
  typeIntoDraft({ body: 'first' });
  device.dispatch(saveDraft(note.id));
  typeIntoDraft({ body: 'second' });
  await device.sync();
  expect(await saveAndListServerNotes()).toMatchObject([{ body: 'second' }]);
});

test('a one-step save reaches the open draft', async () => {
  typeIntoDraft({ body: 'typed' });
  device.saveNote(note.id, { isPinned: true });
  await device.sync();
  expect(await saveAndListServerNotes()).toMatchObject([
    { body: 'typed', isPinned: true },
  ]);
});

test('a one-step save does not publish the draft’s edits', () => {
  typeIntoDraft({ body: 'typed' });
  device.saveNote(note.id, { isPinned: true });
  expect(device.getNote(note.id).body).toBe('original');
});

test('replacing a document keeps both the replacement and its draft’s edits', async () => {
  typeIntoDraft({ body: 'typed' });
  device.dispatch(replaceDocuments([{ ...note, body: 'chosen' }]));
  const notes = await saveAndListServerNotes();
  expect(notes.map(({ body }) => body).sort()).toEqual(['chosen', 'typed']);
});

test('a save on leaving does not bring back a document that the coach deleted', async () => {
  typeIntoDraft({ body: 'typed' });
  device.dispatch(deleteDocuments([note.id]));
  expect(await saveAndListServerNotes()).toMatchObject([{ deleted: true }]);
});

test('a save that storage refuses throws, and the draft keeps its edits', () => {
  typeIntoDraft({ body: 'typed' });
  fillStorageAfter(0);
  expect(() => device.dispatch(saveDraft(note.id))).toThrow(StorageError);
  expect(device.state.drafts[note.id].document.body).toBe('typed');
  expect(device.state.mutationQueue).toEqual([]);
});

test('an edit that storage refuses stays on the screen', () => {
  fillStorageAfter(0);
  expect(() => typeIntoDraft({ body: 'typed' })).toThrow(StorageError);
  expect(device.state.drafts[note.id].document.body).toBe('typed');
});

test('many documents are saved all or none', () => {
  fillStorageAfter(2);
  const contents = Array(3).fill({ title: 'Week', body: '' });
  expect(() => device.dispatch(createDocuments('note', contents))).toThrow(
    StorageError,
  );
  device.restart();
  expect(device.state.mutationQueue).toEqual([]);
});
