import type { Page } from '@playwright/test';
import moment from 'moment';
import type { Sport, Surface } from '../../src/domain/documents/types';
import { createMatchDay } from '../../src/domain/matchDay/matchDayEdits';
import { readSquad } from '../../src/domain/matchDay/squad';
import { fillFromTeam } from '../../src/domain/matchDay/squadEdits';
import { writeSquad } from '../../src/domain/matchDay/writeSquad';
import { saveDemoDocuments } from '../support/demoClub';
import { test } from './support/fixtures';

const LONG_NAMES = [
  'Maximilian Featherstonehaugh',
  'Ana Silva',
  'Bea Silva',
  'Oluwaseun Adeyemi-Williams',
  'Jo',
  'Konstantinos Papadopoulos',
  'Li Wei',
  'Sam O’Neill',
];

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().tap();
}

function buildFilledMatchDay(sport: Sport, surface?: Surface) {
  const players = LONG_NAMES.map((name, index) => ({
    id: String(index),
    name,
  }));
  const opponent =
    'Wolverhampton and District Community Sports Association Second Team (Away Leg)';
  const matchDay = createMatchDay({
    sport,
    surface,
    opponent,
    date: '2027-03-06',
  });
  return writeSquad(matchDay, fillFromTeam(readSquad(matchDay, players)));
}

test('new match day', async ({ page, device, coach, capture }) => {
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await page.getByRole('tab', { name: 'Match days' }).tap();
  await capture('match-days-empty');

  await saveDemoDocuments(coach, ['team', 'exercise', 'matchSetup']);
  await page.getByText('vs Harbour Town').first().waitFor();
  await capture('match-days');

  await tapButton(page, 'New match day');
  await tapButton(page, 'Pick the line-up');
  await capture('match-day-new');
  await page.getByRole('button', { name: /^Team/ }).tap();
  await capture('team-field', ['light', 'dark']);
  await page.getByRole('radio', { name: /^U15/ }).tap();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await page.getByRole('textbox', { name: 'Opponent' }).fill('Oakwood');
  await tapButton(page, 'Pick the line-up');
  await capture('match-day-vacant');
  await tapButton(page, 'Position 9: vacant');
  await capture('match-day-picker');
});

test('match day', async ({ page, device, coach, capture }) => {
  const documents = await saveDemoDocuments(coach, [
    'team',
    'exercise',
    'matchSetup',
  ]);
  const matchDay = documents.find(
    document =>
      document.documentType === 'matchSetup' &&
      document.opponent === 'Harbour Town',
  );
  await device.launchSignedIn(coach);
  await device.openLink(`chalkline://match/${matchDay?.id}`);
  await capture('match-day', [
    'light',
    'dark',
    'small',
    'largeText',
    'tablet',
    'landscape',
  ]);

  await device.touch.press(
    page.getByRole('button', { name: 'Substitute: Oskar Dahl' }),
  );
  await device.touch.move(page.getByRole('button', { name: /^Position 8/ }));
  await capture('match-day-drag', ['light']);
  await device.touch.release();

  await page.getByRole('tab', { name: /^Line-up/ }).tap();
  await capture('match-day-line-up');
  await page.getByRole('tab', { name: 'Notes' }).tap();
  await capture('match-day-notes');
  await page.getByRole('tab', { name: 'Formation' }).tap();
  await tapButton(page, 'Formation: 4-3-3');
  await capture('match-day-formations');
  await tapButton(page, '3-5-2');

  await tapButton(page, 'Share');
  await tapButton(page, /^Line-up as an image/);
  await page.getByLabel('Image preview').waitFor();
  await capture('match-day-image');
  await tapButton(page, 'Close');

  await tapButton(page, 'More');
  await tapButton(page, 'Move players and draw');
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await capture('match-day-editor', ['light', 'tablet']);
});

test('match day in other sports, for a viewer', async ({
  device,
  server,
  coach,
  capture,
}) => {
  const formats: [Sport, Surface?][] = [
    ['futsal'],
    ['basketball'],
    ['handball'],
    ['hockey', { variant: 'ice' }],
  ];
  await device.launchSignedIn(await server.createStaffMember(coach, 'viewer'));
  for (const [sport, surface] of formats) {
    const { id } = await coach.createDocument(
      'matchSetup',
      buildFilledMatchDay(sport, surface),
    );
    await device.openLink(`chalkline://match/${id}`);
    await device.page.getByText('Substitutes').last().waitFor();
    await capture(`match-day-viewer-${sport}`, ['light', 'small']);
  }
});

test('a season of match days', async ({ page, device, coach, capture }) => {
  const [latest] = await Promise.all(
    Array.from({ length: 40 }, (_, weekIndex) =>
      coach.createDocument('matchSetup', {
        ...buildFilledMatchDay('futsal'),
        date: moment().subtract(weekIndex, 'weeks').format('YYYY-MM-DD'),
      }),
    ),
  );
  await device.launchSignedIn(coach);
  await device.openTab('Plans');
  await page.getByRole('tab', { name: 'Match days' }).tap();
  await capture('match-days-season', ['light', 'small']);

  await page.getByRole('button', { name: /^vs / }).first().tap();
  await coach.saveDocument({ ...latest!, deleted: true });
  await page.getByText('This match day was deleted').waitFor();
  await capture('match-day-deleted', ['light']);
});

test('match day in an expired club, offline', async ({
  page,
  device,
  coach,
  capture,
}) => {
  await saveDemoDocuments(coach, ['team', 'exercise', 'matchSetup']);
  await coach.expireTrial();
  await device.launchSignedIn(coach);
  await device.setOffline(true);
  await device.openTab('Plans');
  await page.getByRole('tab', { name: 'Match days' }).tap();
  await capture('match-days-expired-offline', ['light', 'small']);

  await page.getByRole('button', { name: /^vs / }).first().tap();
  await capture('match-day-expired-offline', ['light', 'small']);
});
