import { createExerciseFromTemplate } from '../../src/domain/templates/templates';
import { BoardEditorPage } from '../support/BoardEditorPage';
import { test } from './support/fixtures';

const OVERLAP = createExerciseFromTemplate('football-overlap')!;

test('board editor on a new board', async ({ device, coach, capture }) => {
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openNew(device);
  await capture('board-editor-empty');

  await editor.pressButton('Formations');
  await capture('board-editor-formations');
  await editor.pressButton('4-3-3');
  await editor.waitForSheetExit();

  await editor.pressButton('More');
  await capture('board-editor-menu', ['light', 'landscape']);
  await editor.pressButton(/^Sport and surface/);
  await device.page.getByRole('radio', { name: 'Hockey' }).tap();
  await device.page.getByRole('radio', { name: 'Grid' }).tap();
  await capture('board-editor-surface');
  await editor.pressButton('Done');
  await editor.waitForSheetExit();

  await editor.pressButton('Save');
  await capture('board-editor-save');
});

test('board editor on a saved exercise', async ({ device, coach, capture }) => {
  await coach.createDocument('exercise', OVERLAP);
  await device.launchSignedIn(coach);
  const editor = await BoardEditorPage.openSaved(device, OVERLAP.title);
  await editor.pressButton(/^Frame 2/);
  await capture('board-editor');
  await capture('board-editor-landscape', ['light', 'landscape']);

  await device.touch.tap(editor.getToken('playerA', '9'));
  await capture('board-editor-selection');
  await editor.pressButton('Colour');
  await capture('board-editor-color', ['light', 'landscape']);
  await device.page.getByRole('radio', { name: 'Yellow' }).tap();
  await editor.waitForSheetExit();

  await editor.pressButton(/^Frame 2/);
  await capture('board-editor-frame');
  await editor.pressButton('Done');
  await editor.waitForSheetExit();

  await editor.pressButton('Play');
  await editor.pressButton('Pause');
  await device.touch.tap(device.page.getByRole('slider'));
  await capture('board-editor-playback');
});

test('presentation', async ({ device, coach, capture }) => {
  await coach.createDocument('exercise', OVERLAP);
  await device.launchSignedIn(coach);
  await device.openTab('Library');
  await device.page.getByRole('button', { name: OVERLAP.title }).tap();
  await device.page.getByRole('button', { name: 'Full screen' }).tap();
  await capture('presentation');
  await capture('presentation-landscape', ['light', 'landscape']);
});
