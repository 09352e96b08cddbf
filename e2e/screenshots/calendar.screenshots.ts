import type { Page } from '@playwright/test';
import moment from 'moment';
import { randomUUID } from 'node:crypto';
import type { Coach } from '../support/Coach';
import { saveDemoDocuments } from '../support/demoClub';
import { test } from './support/fixtures';
import { applyVariant } from './support/variants';

const LONG_TITLE =
  'Regional under-15 development tournament, group stage and knock-out rounds, 2027';
const LONG_LOCATION =
  'Northgate Athletic Community Sports Ground, the artificial pitch behind the east stand, entrance on Millbrook Road';

function getTimes(dayOffset: number, time: string, durationMin: number) {
  const date = moment().add(dayOffset, 'days').format('YYYY-MM-DD');
  const start = moment(`${date}T${time}`);
  return {
    start: start.toISOString(),
    end: start.clone().add(durationMin, 'minutes').toISOString(),
  };
}

/** The demo club's five weeks, and unplanned weekly trainings for the rest of the season. */
async function seedSeason(coach: Coach) {
  await saveDemoDocuments(coach, [
    'team',
    'exercise',
    'session',
    'matchSetup',
    'event',
  ]);
  const recurrenceId = randomUUID();
  for (let week = -16; week <= 20; week++) {
    await coach.createDocument('event', {
      ...getTimes(7 * week + 4, '17:30', 60),
      title: 'Goalkeepers',
      location: 'Pitch 1',
      team: 'U15',
      recurrenceId,
    });
  }
}

function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).first().tap();
}

test('home and calendar of a new club', async ({
  page,
  device,
  coach,
  capture,
}) => {
  await device.launchSignedIn(coach);
  await capture('home-empty');
  await device.openTab('Calendar');
  await capture('calendar-month-empty');
  await page.getByRole('tab', { name: 'Week' }).tap();
  await capture('calendar-week-empty');
});

test('home and calendar in a full season', async ({
  page,
  device,
  coach,
  capture,
}) => {
  await seedSeason(coach);
  await device.launchSignedIn(coach);
  await capture('home');
  await capture('home-landscape', ['landscape']);
  await device.openTab('Calendar');
  await capture('calendar-month');
  await capture('calendar-month-landscape', ['landscape']);
  await page.getByRole('tab', { name: 'Week' }).tap();
  await capture('calendar-week');
  for (const variantName of ['light', 'small', 'largeText'] as const) {
    await applyVariant(device, variantName);
    await page.getByRole('img', { name: /^U15/ }).scrollIntoViewIfNeeded();
    await capture(`calendar-load-${variantName}`, [variantName]);
  }
  await tapButton(page, /^Filter/);
  await page.getByRole('checkbox', { name: 'Game' }).tap();
  await capture('calendar-filter');
});

test('event details and editor', async ({ page, device, coach, capture }) => {
  await seedSeason(coach);
  await device.launchSignedIn(coach);
  await tapButton(page, /^Wide overloads, Training/);
  await tapButton(page, /Event details/);
  await capture('event-details');
  await tapButton(page, 'Edit event');
  await capture('event-editor');
  await tapButton(page, /^Session,/);
  await capture('event-plan-picker');
  await page.getByLabel('Search sessions').fill('zzz');
  await capture('event-plan-picker-no-results', ['light']);
});

test('repeating events', async ({ page, device, coach, capture }) => {
  await seedSeason(coach);
  await device.launchSignedIn(coach);
  await device.openTab('Calendar');
  await tapButton(page, 'New event');
  await page.getByRole('switch', { name: 'Repeat weekly' }).tap();
  await tapButton(page, /^End time/);
  await device.pickDateTime('06:00');
  await page.getByRole('button', { name: /^Until/ }).scrollIntoViewIfNeeded();
  await capture('event-editor-repeat');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard changes');
  await page.getByRole('tab', { name: 'Week' }).tap();
  await tapButton(page, /^Goalkeepers/);
  await capture('event-details-unplanned');
  await tapButton(page, 'Delete event');
  await capture('event-delete-scope', ['light', 'largeText']);
});

test('longest text, a deleted plan and a deleted event', async ({
  page,
  device,
  coach,
  capture,
}) => {
  const event = await coach.createDocument('event', {
    ...getTimes(0, '23:00', 150),
    type: 'game',
    title: LONG_TITLE,
    location: LONG_LOCATION,
    team: 'Under-15 Girls Development Squad',
    notes: 'Meet at the clubhouse an hour before.\nBring both kits.',
    matchSetupId: randomUUID(),
  });
  await device.launchSignedIn(coach);
  await capture('home-long-text');
  await device.openTab('Calendar');
  await page.getByRole('tab', { name: 'Week' }).tap();
  await capture('calendar-long-text');
  await tapButton(page, /^Regional/);
  await capture('event-details-long-text');
  await coach.saveDocument({ ...event, deleted: true });
  await page.getByText('This event was deleted').waitFor();
  await capture('event-deleted', ['light']);
});

test('a game is next', async ({ page, device, coach, capture }) => {
  await seedSeason(coach);
  await page.clock.setFixedTime(moment().isoWeekday(6).hour(8).toDate());
  await device.launchSignedIn(coach);
  await capture('home-game', ['light', 'tablet']);
  await page.getByText('Coming up').scrollIntoViewIfNeeded();
  await capture('home-coming-up', ['light']);
  await tapButton(page, 'Settings');
  await tapButton(page, /^Event reminders/);
  await capture('reminder-settings', ['light']);
});

test('viewer, offline and expired', async ({
  page,
  device,
  server,
  coach,
  capture,
}) => {
  await seedSeason(coach);
  const viewer = await server.createStaffMember(coach, 'viewer');
  await coach.expireTrial();
  await device.launchSignedIn(viewer);
  await device.setOffline(true);
  await page.getByRole('button', { name: 'Sync status: Offline' }).waitFor();
  await capture('home-expired-offline');
  await device.openTab('Calendar');
  await capture('calendar-viewer', ['light', 'tablet']);
});
