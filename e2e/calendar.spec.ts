import type { Page } from '@playwright/test';
import moment from 'moment';
import type { Device } from './support/Device';
import { expect, test } from './support/fixtures';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

function getMonthHeading(page: Page, monthOffset: number) {
  const name = moment().add(monthOffset, 'months').format('MMMM YYYY');
  return page.getByRole('heading', { name });
}

async function pickValue(device: Device, label: string, value: string) {
  await getButton(device.page, new RegExp(`^${label},`)).tap();
  await device.pickDateTime(value);
}

async function openNewEvent(device: Device) {
  await device.openTab('Calendar');
  await getButton(device.page, 'New event').tap();
}

test('acceptance 6: a training linked to a session shows on its date and opens the session', async ({
  page,
  device,
  coach,
}) => {
  const exercise = await coach.createDocument('exercise', { title: 'Rondo' });
  await coach.createDocument('session', {
    title: 'Wide overloads',
    exerciseIds: [exercise.id],
  });
  const date = moment().add(1, 'month').date(15);
  await device.launchSignedIn(coach);

  await openNewEvent(device);
  await page.getByLabel('Title', { exact: true }).fill('Evening training');
  await pickValue(device, 'Start date', date.format('YYYY-MM-DD'));
  await getButton(page, /^Session,/).tap();
  await page.getByRole('radio', { name: /^Wide overloads/ }).tap();
  await expect(getButton(page, 'Session, Wide overloads')).toBeVisible();
  await getButton(page, 'Save').tap();

  await expect(
    page.getByRole('radio', {
      name: new RegExp(`${date.format('D MMMM')}, Training`),
    }),
  ).toBeChecked();
  await getButton(page, /^Evening training, Training/).tap();
  await expect(page.getByRole('heading', { name: 'Session' })).toBeVisible();
  await expect(page.getByText('Rondo', { exact: true }).last()).toBeVisible();
  await expect(getButton(page, /Event details/)).toBeVisible();
});

test('a swipe turns the month, and Today returns', async ({
  page,
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await device.openTab('Calendar');
  await expect(getMonthHeading(page, 0)).toBeVisible();

  await device.touch.drag({ x: 340, y: 260 }, { x: 60, y: 264 });
  await expect(getMonthHeading(page, 1)).toBeVisible();

  await getButton(page, 'Today').tap();
  await expect(getMonthHeading(page, 0)).toBeVisible();
});

test('a swipe to the right shows the previous week', async ({
  page,
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await device.openTab('Calendar');
  await page.getByRole('tab', { name: 'Week' }).tap();

  await device.touch.drag({ x: 90, y: 300 }, { x: 340, y: 304 });

  const date = moment().subtract(1, 'week').format('D MMMM');
  await expect(
    page.getByRole('heading', { name: new RegExp(` ${date}$`) }),
  ).toBeInViewport();
});

test('a session created from an event is linked to it', async ({
  page,
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  await openNewEvent(device);
  await getButton(page, /^Session,/).tap();
  await getButton(page, 'New session').tap();
  await expect(getButton(page, 'Session, New session')).toBeVisible();
  await getButton(page, 'Save').tap();

  await page.getByRole('textbox', { name: 'Title' }).fill('Finishing');
  await getButton(page, 'Save').tap();

  await expect
    .poll(async () => {
      const [session] = await coach.listDocuments('session');
      const [event] = await coach.listDocuments('event');
      return session !== undefined && event?.sessionId === session.id;
    })
    .toBe(true);
});

test('a reminder follows an event from another device, and opens it', async ({
  page,
  device,
  coach,
}) => {
  await device.launchSignedIn(coach);
  const start = moment().add(2, 'days').startOf('hour');
  const event = await coach.createDocument('event', {
    title: 'Staff review',
    start: start.toISOString(),
    end: start.clone().add(1, 'hour').toISOString(),
  });

  await expect
    .poll(async () => (await device.getScheduledNotifications()).eventReminders)
    .toMatchObject([
      { triggerAt: start.clone().subtract(1, 'hour').valueOf() },
    ]);
  await page.evaluate(
    eventId =>
      window.chalkline.notifications.press('eventReminders', { eventId }),
    event.id,
  );
  await expect(
    page.getByRole('heading', { name: 'Staff review' }),
  ).toBeVisible();
});

test.describe('in Auckland', () => {
  test.use({ timezoneId: 'Pacific/Auckland' });

  test('a weekly repeat reaches the server at one wall-clock time across a clock change', async ({
    page,
    device,
    coach,
  }) => {
    await device.launchSignedIn(coach);
    await openNewEvent(device);
    await pickValue(device, 'Start date', '2027-03-30');
    await pickValue(device, 'Start time', '18:00');
    await page.getByRole('switch', { name: 'Repeat weekly' }).tap();
    await pickValue(device, 'Until', '2027-04-06');
    await getButton(page, 'Save').tap();

    await expect
      .poll(async () =>
        (await coach.listDocuments('event')).map(event => event.start).sort(),
      )
      .toEqual(['2027-03-30T05:00:00.000Z', '2027-04-06T06:00:00.000Z']);
  });
});
