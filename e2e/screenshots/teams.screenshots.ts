import { saveDemoDocuments } from '../support/demoClub';
import { test } from './support/fixtures';

const PASTED_LIST = `U15 squad 2027
1 Jonas Adler GK
Emil Lund 2
Costa, Tiago, 3
4 Chidi Okafor (CB)
4 Anton Berg
Emil Lund`;

test('teams', async ({ page, device, coach, capture }) => {
  const tapButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).last().tap();
  await device.launchSignedIn(coach);
  await device.openTab('Club');
  await tapButton(/^Teams/);
  await capture('teams-empty');

  await saveDemoDocuments(coach, ['team']);
  await page.getByRole('button', { name: /^U12 Girls/ }).waitFor();
  await capture('teams');

  await tapButton(/^U15/);
  await capture('team');
  await tapButton(/^Emil Lund/);
  await capture('team-player');
  await tapButton('Close');
  await tapButton('Back');

  await tapButton('New team');
  await tapButton('Save');
  await capture('team-new');
  await tapButton('Paste a list');
  await capture('team-paste', ['light', 'small']);
  await page.getByRole('textbox', { name: 'Player list' }).fill(PASTED_LIST);
  await tapButton('Preview');
  await capture('team-paste-preview');
});

test('teams in an expired club, offline', async ({
  page,
  device,
  coach,
  capture,
}) => {
  await saveDemoDocuments(coach, ['team']);
  await coach.expireTrial();
  await device.launchSignedIn(coach);
  await device.setOffline(true);
  await device.openTab('Club');
  await device.tapButton(/^Teams/);
  await capture('teams-expired-offline', ['light', 'small']);

  await page.getByRole('button', { name: /^U15/ }).last().tap();
  await capture('team-expired-offline', ['light', 'small']);
});
