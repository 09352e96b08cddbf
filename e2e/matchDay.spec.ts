import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import type { MatchSetup } from '../src/domain/documents/types';
import { buildFilledMatchDay, PLAYERS } from '../test/matchDayFixtures';
import type { Coach } from './support/Coach';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

async function openMatchDay(
  device: Device,
  coach: Coach,
  fields: Partial<MatchSetup> = {},
) {
  const team = await coach.createDocument('team', {
    size: 5,
    players: PLAYERS,
  });
  const { id } = await coach.createDocument('matchSetup', {
    ...buildFilledMatchDay({ teamId: team.id }),
    ...fields,
  });
  await device.launchSignedIn(coach);
  await device.openLink(`chalkline://match/${id}`);
  await expect(getButton(device.page, 'Export team sheet')).toBeVisible();
}

function expectSavedMatchDay(coach: Coach) {
  return expect.poll(async () => (await coach.listDocuments('matchSetup'))[0]);
}

test('a pasted roster fills the line-up of a new match day', async ({
  page,
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await getButton(page, /^Teams/).tap();
  await getButton(page, 'Add your first team').tap();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Fives');
  await page.getByRole('radio', { name: 'Futsal' }).tap();
  await getButton(page, 'Paste a list').tap();
  await page
    .getByRole('textbox', { name: 'Player list' })
    .fill(
      'No\tName\tPosition\n2\tBea\n3\tCat\n4\tDee\n5\tEva\n6\tFay\n1\tInês\tGK',
    );
  await getButton(page, 'Preview').tap();
  await getButton(page, 'Add 6 players').tap();
  await expect(getButton(page, 'Inês, GK')).toBeVisible();
  await getButton(page, 'Save').tap();
  await expect(getButton(page, /^Fives/)).toBeVisible();
  await getButton(page, 'Back').tap();

  await device.openTab('Plans');
  await page.getByRole('tab', { name: 'Match days' }).tap();
  await getButton(page, 'New match day').tap();
  await page.getByRole('textbox', { name: 'Opponent' }).fill('Oakwood');
  await getButton(page, 'Pick the line-up').tap();
  await getButton(page, 'Fill from team').tap();

  await expectSavedMatchDay(coach).toMatchObject({
    sport: 'futsal',
    team: 'Fives',
    starters: ['Inês', 'Bea', 'Dee', 'Cat', 'Eva'],
    subs: ['Fay'],
  });
});

test('dragging a substitute onto a starter swaps them', async ({
  page,
  device,
  coach,
}) => {
  await openMatchDay(device, coach);
  await device.touch.drag(
    getButton(page, 'Substitute: Fay Cole'),
    getButton(page, 'Position 5: Eva Roth'),
  );
  await expect(getButton(page, 'Position 5: Fay Cole')).toBeVisible();
  await expectSavedMatchDay(coach).toMatchObject({
    subs: ['Gia Moss', 'Eva Roth'],
  });
});

test('a set piece from the library is attached', async ({
  page,
  device,
  coach,
}) => {
  const setPiece = await coach.createDocument('exercise', {
    kind: 'setPiece',
    title: 'Short corner',
  });
  await openMatchDay(device, coach);
  await getButton(page, 'Attach set pieces').tap();
  await page.getByRole('checkbox', { name: /^Short corner/ }).tap();
  await getButton(page, 'Add 1 set piece').tap();
  await expectSavedMatchDay(coach).toMatchObject({
    setPieceIds: [setPiece.id],
  });
});

test('a match day is scheduled from its own screen', async ({
  page,
  device,
  coach,
}) => {
  await openMatchDay(device, coach);
  await getButton(page, /^Add to calendar/).tap();
  await getButton(page, 'Save').tap();
  const [matchDay] = await coach.listDocuments('matchSetup');
  await expect
    .poll(() => coach.listDocuments('event'))
    .toMatchObject([{ type: 'game', matchSetupId: matchDay?.id }]);
});

test('the line-up is shared as a PNG', async ({ page, device, coach }) => {
  await openMatchDay(device, coach);
  await getButton(page, 'Share').tap();
  await getButton(page, /^Line-up as an image/).tap();
  await getButton(page, 'Share image').tap();
  await expect
    .poll(() => device.getSharedItems())
    .toMatchObject([
      // "iVBORw0KGgo" is the PNG signature in base64.
      {
        type: 'png',
        fileName: 'vs Harbour Town 2027-01-16',
        base64: expect.stringMatching(/^iVBORw0KGgo/),
      },
    ]);
});

test('the fullest team sheet is one page', async ({
  page,
  device,
  coach,
}, testInfo) => {
  const players = Array.from({ length: 60 }, (_, index) => ({
    id: String(index),
    name: `Maximilian Alexander Featherstonehaugh-Montgomery the ${index}th`,
  }));
  const setPieces = await Promise.all(
    players
      .slice(0, 20)
      .map(({ name }) =>
        coach.createDocument('exercise', { kind: 'setPiece', title: name }),
      ),
  );
  await openMatchDay(device, coach, {
    ...buildFilledMatchDay(
      { teamSize: 11, opponent: 'Wolverhampton '.repeat(5).trim() },
      players,
    ),
    playerIdsByName: Object.fromEntries(
      players.map(({ name, id }) => [name, id]),
    ),
    unavailablePlayerIds: players.slice(36).map(({ id }) => id),
    setPieceIds: setPieces.map(({ id }) => id),
    notes: 'PRESS HIGH AND WIN THE SECOND BALL. '.repeat(130),
  });
  await getButton(page, 'Export team sheet').tap();
  const path = testInfo.outputPath('team-sheet.pdf');
  await expect(() => device.saveLastPdf(path)).toPass();
  expect(
    (await readFile(path, 'latin1')).match(/\/Type \/Page\b/g),
  ).toHaveLength(1);
});
