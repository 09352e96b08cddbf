import { BoardEditorPage } from './support/BoardEditorPage';
import { expect, test } from './support/fixtures';

test('a week is planned across the calendar, the board, two sessions and a second device', async ({
  coach,
  createDevice,
  device,
  page,
  server,
}) => {
  const team = await coach.createDocument('team', { name: 'U14 Girls' });
  const assistant = await server.createStaffMember(coach, 'editor');
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await device.launchSignedIn(coach);

  await test.step('a weekly training starts today', async () => {
    await device.openTab('Calendar');
    await device.tapButton('New event');
    await page.getByRole('switch', { name: 'Repeat weekly' }).tap();
    await device.tapButton('Save');
    await expect(page.getByText('13 events added')).toBeVisible();
  });

  await test.step('an exercise that is drawn from a session joins it', async () => {
    await device.openTab('Plans');
    await device.tapButton('New session');
    await titleField.fill('Possession');
    await device.tapButton('Add exercise');
    await device.tapButton('New exercise');
    const editor = await BoardEditorPage.waitUntilOpen(device);
    await editor.tap({ x: 0.5, y: 0.6 });
    await editor.saveAs('Rondo');
    await expect(page.getByLabel('Total, 10 min')).toBeVisible();
  });

  await test.step('the session is linked to today’s training', async () => {
    await device.tapButton(/^Link to/);
    await expect(page.getByText('Event details')).toBeVisible();
    await device.tapButton('Back');
  });

  await test.step('next week’s training takes the title of its copy', async () => {
    await device.openTab('Calendar');
    await page.getByRole('tab', { name: 'Week' }).tap();
    await device.tapButton('Next week');
    // A training that starts late in the evening is listed on two days.
    await page
      .getByRole('button', { name: /^Training, Training/ })
      .first()
      .tap();
    await device.tapButton(/^Copy last session/);
    await titleField.fill('Finishing');
    await device.tapButton('Save');
    await device.tapButton('Back');
    await expect(
      page.getByRole('heading', { name: 'Finishing' }),
    ).toBeVisible();
    await device.tapButton(/^Finishing, 10 min/);
  });

  await test.step('an offline edit crosses the assistant’s and is kept', async () => {
    const assistantDevice = await createDevice();
    await assistantDevice.launchSignedIn(assistant);
    await assistantDevice.openTab('Plans');
    await assistantDevice.tapButton(/^Finishing,/);

    await device.setOffline(true);
    await page.getByRole('textbox', { name: 'Notes' }).fill('Two groups');
    await device.tapButton('Save');
    await assistantDevice.page
      .getByRole('textbox', { name: 'Notes' })
      .fill('Bring bibs');
    await assistantDevice.tapButton('Save');
    await device.setOffline(false);

    await assistantDevice.page
      .getByText('The other one is kept as a copy')
      .waitFor();
    await assistantDevice.page
      .getByRole('button', { name: 'Review' })
      .first()
      .tap();
    await assistantDevice.tapButton('Keep copy');
  });

  await expect(page.getByRole('textbox', { name: 'Notes' })).toHaveValue(
    'Two groups',
  );
  await expect(async () => {
    const sessions = await coach.listDocuments('session');
    const events = await coach.listDocuments('event');
    expect(sessions.filter(session => !session.deleted)).toMatchObject([
      { title: 'Possession', teamId: team.id },
      { title: 'Finishing', teamId: team.id, notes: 'Two groups' },
    ]);
    expect(events).toHaveLength(13);
    expect(events.filter(event => event.sessionId)).toHaveLength(2);
  }).toPass({ timeout: 15_000 });
});
