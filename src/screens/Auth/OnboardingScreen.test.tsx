import { screen } from '@testing-library/react-native';
import { seedUser } from '../../../test/SeededClub';
import { TestApp } from '../../../test/TestApp';
import { fillField, findTabs, press } from '../../../test/userActions';

async function launchAsNewcomer() {
  const app = new TestApp();
  const user = seedUser(app.server, { displayName: '' });
  await app.launch(user);
  const listOwnedClubs = () =>
    [...app.server.database.clubs.values()].filter(
      club => club.ownerId === user.id,
    );
  return { app, user, listOwnedClubs };
}

async function submitOnboarding() {
  await fillField('Your name', 'Sam Reyes');
  await fillField('Club name', ' Harbour  Town ');
  await press('Handball', 'radio');
  await press('Start free trial');
}

function failProfileUpdate(app) {
  app.server.respondOnce('PATCH /account', {
    status: 502,
    body: 'Bad gateway',
  });
}

it('creates the club and the profile', async () => {
  const { user, listOwnedClubs } = await launchAsNewcomer();
  await submitOnboarding();
  await findTabs();
  expect(user).toMatchObject({
    displayName: 'Sam Reyes',
    defaultSport: 'handball',
  });
  expect(listOwnedClubs()).toMatchObject([{ name: 'Harbour Town' }]);
});

it('names the blank fields', async () => {
  await launchAsNewcomer();
  await press('Start free trial');
  expect(await screen.findByText('Enter your name.')).toBeVisible();
  expect(screen.getByText(/name of your club/)).toBeVisible();
});

it('creates one club when the form is retried', async () => {
  const { app, listOwnedClubs } = await launchAsNewcomer();
  failProfileUpdate(app);
  await submitOnboarding();
  await press('Retry');
  await findTabs();
  expect(listOwnedClubs()).toHaveLength(1);
});

it('asks for no second club after an interrupted attempt and a restart', async () => {
  const { app, listOwnedClubs } = await launchAsNewcomer();
  failProfileUpdate(app);
  await submitOnboarding();
  await screen.findByRole('button', { name: 'Retry' });
  await app.restart();
  await fillField('Your name', 'Sam Reyes');
  await press('Continue');
  await findTabs();
  expect(listOwnedClubs()).toHaveLength(1);
});

it('opens an invite from a pasted link', async () => {
  const { app, user } = await launchAsNewcomer();
  const token = app.club.invite(user.email, 'editor');
  await press('I have an invite');
  await fillField('Invite link', `https://server.test/open/invite/${token}`);
  await press('Open invite');
  expect(await screen.findByText('Join Riverside FC')).toBeVisible();
});
