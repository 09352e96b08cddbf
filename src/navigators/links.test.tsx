import { screen } from '@testing-library/react-native';
import { PASSWORD, SeededClub, seedUser } from '../../test/SeededClub';
import { TestApp } from '../../test/TestApp';
import {
  fillField,
  findTabs,
  openLink,
  press,
  submitCredentials,
} from '../../test/userActions';

function createSignInLink(app, user) {
  const { database } = app.server;
  database.addMail({ to: user.email, kind: 'signIn', expiresMs: Infinity });
  return `chalkline://sign-in/${database.mails.at(-1).token}`;
}

function createOtherClub(app) {
  return new SeededClub(app.server, seedUser(app.server), 'Harbour Town');
}

describe('a document link', () => {
  it.each([
    ['exercise', 'exercise', { title: 'Linked' }],
    ['session', 'session', { notes: 'Linked' }],
    ['match', 'matchSetup', { opponent: 'Linked' }],
    ['event', 'event', { title: 'Linked' }],
  ])('opens chalkline://%s', async (path, type, content) => {
    const app = new TestApp({ role: 'viewer' });
    const { id } = app.club.createDocument(type, content);
    await app.launch();
    await openLink(app, `chalkline://${path}/${id}`);
    expect(await screen.findByRole('button', { name: 'Back' })).toBeVisible();
    expect(screen.getByText(/Linked/)).toBeVisible();
  });

  it('has the tabs under it after a cold start', async () => {
    const app = new TestApp();
    const { id } = app.club.createDocument('exercise');
    app.services.links.receiveUrl(`chalkline://exercise/${id}`);
    await app.launch();
    await press('Back');
    expect(await findTabs()).toBeVisible();
  });

  it('opens after sign-in', async () => {
    const app = new TestApp();
    const { id } = app.club.createDocument('exercise');
    await app.launchWithStoredState();
    await openLink(app, `chalkline://exercise/${id}`);
    await submitCredentials('Sign in', app.user.email, PASSWORD);
    expect(await screen.findByText('Edit board')).toBeVisible();
  });

  it('shows nothing of another club', async () => {
    const app = new TestApp();
    const { id } = createOtherClub(app).createDocument('exercise');
    await app.launch();
    await openLink(app, `chalkline://exercise/${id}`);
    expect(await screen.findByText(/isn’t available/)).toBeVisible();
  });
});

describe('a sign-in link', () => {
  it('signs in after a cold start', async () => {
    const app = new TestApp();
    app.services.links.receiveUrl(createSignInLink(app, app.user));
    await app.launchWithStoredState();
    expect(await findTabs()).toBeVisible();
  });

  it('leads back to Welcome when it has expired', async () => {
    const app = new TestApp();
    await app.launchWithStoredState();
    await openLink(app, 'chalkline://sign-in/expired');
    await screen.findByText(/wrong or has expired/);
    await press('Back to sign-in');
    expect(await screen.findByLabelText('Email')).toBeVisible();
  });

  it('is not used while a signed-in user declines', async () => {
    const app = new TestApp();
    await app.launch();
    await openLink(app, createSignInLink(app, createOtherClub(app).owner));
    await press('Stay signed in');
    await findTabs();
    expect(app.server.database.mails.at(-1).isUsed).toBe(false);
  });

  it('switches accounts once the user agrees', async () => {
    const app = new TestApp();
    await app.launch();
    await openLink(app, createSignInLink(app, createOtherClub(app).owner));
    await press('Continue');
    expect(await screen.findByText('Harbour Town')).toBeVisible();
  });
});

describe('an invite link', () => {
  it('survives a restart and sign-up, and creates no club', async () => {
    const app = new TestApp();
    await app.launchWithStoredState();
    await openLink(
      app,
      `chalkline://invite/${app.club.invite('new@club.example', 'viewer')}`,
    );
    await app.restart();
    await screen.findByText(/invited to Riverside FC/);
    await fillField('Password', PASSWORD);
    await press('Create account');
    await screen.findByText('Join Riverside FC');
    await fillField('Your name', 'Sam Reyes');
    await press('Join the staff');
    await findTabs();
    expect(app.server.database.clubs.size).toBe(1);
  });

  it('makes the joined club the active one', async () => {
    const app = new TestApp();
    await app.launch();
    const token = createOtherClub(app).invite(app.user.email, 'editor');
    await openLink(app, `chalkline://invite/${token}`);
    await press('Join the staff');
    expect(
      await screen.findByRole('button', { name: 'Harbour Town, switch club' }),
    ).toBeVisible();
  });

  it('waits on Welcome for the invited address', async () => {
    const app = new TestApp();
    await app.launch();
    await openLink(
      app,
      `chalkline://invite/${app.club.invite('new@club.example', 'viewer')}`,
    );
    await press('Sign in with the invited address');
    expect(await screen.findByDisplayValue('new@club.example')).toBeVisible();
  });

  it('is forgotten once it is declined', async () => {
    const app = new TestApp();
    await app.launch();
    const token = createOtherClub(app).invite(app.user.email, 'editor');
    await openLink(app, `chalkline://invite/${token}`);
    await press('Not now');
    await app.restart();
    expect(await findTabs()).toBeVisible();
  });

  it('says that it has expired', async () => {
    const app = new TestApp();
    await app.launch();
    await openLink(app, 'chalkline://invite/expired');
    expect(await screen.findByText(/invite has expired/)).toBeVisible();
  });
});

it('says that a truncated link is incomplete', async () => {
  const app = new TestApp();
  await app.launch();
  await openLink(app, 'chalkline://invite/');
  expect(await screen.findByText(/link is incomplete/)).toBeVisible();
});
