import { SeededClub } from '../../../test/SeededClub';
import { TestDevice } from '../../../test/TestDevice';
import { deleteDocuments } from '../thunks/documents';
import {
  listDeletedSummaries,
  listLiveSummaries,
  listRecentSummaries,
} from './summaries';

let device;
let note;

beforeEach(async () => {
  device = new TestDevice();
  device.club.createDocument('exercise');
  note = await device.pullNewNote({ title: 'Cached' });
});

const listSummaries = type => listLiveSummaries(device.getSource(type));

test('an exercise’s summary has a frame count in place of its frames', () => {
  const [summary] = listSummaries('exercise');
  expect(summary.frameCount).toBe(1);
  expect(summary).not.toHaveProperty('frames');
});

test('a pending edit replaces the cached summary', () => {
  device.saveNote(note.id, { title: 'Edited' });
  expect(listSummaries('note')).toMatchObject([{ title: 'Edited' }]);
});

test('a pending delete moves the summary to the deleted ones', () => {
  device.dispatch(deleteDocuments([note.id]));
  expect(listSummaries('note')).toEqual([]);
  expect(listDeletedSummaries(device.getSource('note'))).toMatchObject([
    { id: note.id },
  ]);
});

test('a list keeps its identity while another type is saved and synced', async () => {
  const exercises = listSummaries('exercise');
  device.saveNote(note.id, { title: 'Edited' });
  expect(listSummaries('exercise')).toBe(exercises);
  await device.sync();
  expect(listSummaries('exercise')).toBe(exercises);
});

test('a list leaves out the documents and edits of another club', async () => {
  const otherNote = await device.pullNewNote(
    {},
    new SeededClub(device.server, device.user),
  );
  device.saveNote(otherNote.id, { title: 'Other' });
  expect(listSummaries('note')).toMatchObject([{ title: 'Cached' }]);
});

test('recent summaries read past one that a pending delete hides', async () => {
  const newerNote = await device.pullNewNote();
  device.dispatch(deleteDocuments([newerNote.id]));
  device.restart();
  expect(
    listRecentSummaries(device.getSource('note'), 1, () => true),
  ).toMatchObject([{ id: note.id }]);
});
