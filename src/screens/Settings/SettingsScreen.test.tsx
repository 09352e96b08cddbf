import { fireEvent, screen } from '@testing-library/react-native';
import { PASSWORD, seedUser } from '../../../test/SeededClub';
import { TestApp } from '../../../test/TestApp';
import { fillField, pickOption, press } from '../../../test/userActions';

async function openSettings(app = new TestApp()) {
  await app.launch();
  await app.navigate('Settings');
  return app;
}

const getPassword = app => app.server.database.passwords.get(app.user.id);

async function enterMailedCode(app) {
  await screen.findByText('Check your inbox');
  await fillField('Code', app.server.database.mails.at(-1).code);
}

describe('the profile', () => {
  it('saves the name and the default sport', async () => {
    const app = await openSettings();
    await press(/^Default sport/);
    await fillField('Your name', 'Alex Reyes');
    await pickOption('Default sport', 'hockey');
    await press('Save');
    await screen.findByRole('button', { name: 'Default sport, Hockey' });
    expect(app.user).toMatchObject({
      displayName: 'Alex Reyes',
      defaultSport: 'hockey',
    });
  });

  it('asks before discarding a change', async () => {
    await openSettings();
    await press(/^Alex Morgan/);
    await fillField('Your name', 'Alex Reyes');
    await press('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

it('keeps the theme across a restart', async () => {
  const app = await openSettings();
  await press('Dark', 'tab');
  await app.restart();
  await app.navigate('Settings');
  expect(await screen.findByRole('tab', { name: 'Dark' })).toBeSelected();
});

it('confirms the address and keeps the password', async () => {
  const app = await openSettings(
    new TestApp({
      user: { isEmailConfirmed: false, createdAt: '2020-01-01T00:00:00Z' },
    }),
  );
  await press('Confirm');
  await enterMailedCode(app);
  await screen.findByText('Email confirmed');
  expect(screen.queryByText(/isn’t confirmed/)).toBeNull();
  expect(getPassword(app)).toBe(PASSWORD);
});

it('sends no second code while the one from sign-up is valid', async () => {
  const app = await openSettings(
    new TestApp({ user: { isEmailConfirmed: false } }),
  );
  await press('Confirm');
  await screen.findByText('Check your inbox');
  expect(app.server.database.mails).toEqual([]);
});

describe('the password', () => {
  async function changePassword(currentPassword) {
    await press('Password');
    await fillField('Current password', currentPassword);
    await fillField('New password', 'a new password');
    await press('Save password');
  }

  it('changes with the current one', async () => {
    const app = await openSettings();
    await changePassword(PASSWORD);
    await screen.findByText('Password saved');
    expect(getPassword(app)).toBe('a new password');
  });

  it('reports a wrong current one', async () => {
    await openSettings();
    await changePassword('wrong-password');
    expect(await screen.findByText(/isn’t your current/)).toBeVisible();
  });

  it('changes with a mailed code when it is forgotten', async () => {
    const app = await openSettings();
    await press('Password');
    await press('Forgot your password?');
    await enterMailedCode(app);
    await screen.findByText('Choose a new password');
    await fillField('New password', 'a new password');
    await press('Save password');
    await screen.findByRole('heading', { name: 'Settings' });
    expect(getPassword(app)).toBe('a new password');
  });
});

it('sends a support message written offline on reconnect', async () => {
  const app = await openSettings();
  await app.setOffline(true);
  await press('Contact support');
  await fillField('Message', 'How do I print?');
  await press('Send message');
  await screen.findByText(/1 message waiting/);
  await app.setOffline(false);
  await screen.findByText(/Message sent/);
  expect([...app.server.database.supportMessages.values()]).toMatchObject([
    { body: 'How do I print?' },
  ]);
});

it('signs out to Welcome', async () => {
  await openSettings();
  await press('Sign out');
  expect(await screen.findByLabelText('Email')).toBeVisible();
});

describe('deleting the account', () => {
  async function deleteAccount() {
    await press('Delete my account');
    await press('Delete for good');
    await screen.findByText('Your account was deleted');
  }

  it('removes the user after a confirmation', async () => {
    const app = await openSettings(new TestApp({ role: 'editor' }));
    await press('Delete account');
    await deleteAccount();
    expect(app.server.database.users.has(app.user.id)).toBe(false);
  });

  it('is disabled for the only admin of a club', async () => {
    await openSettings();
    await press('Delete account');
    expect(
      await screen.findByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it('goes on once admin is transferred', async () => {
    const app = new TestApp();
    const editor = seedUser(app.server, { displayName: 'Priya Nair' });
    app.club.setRole(editor, 'editor');
    await openSettings(app);
    await press('Delete account');
    await press('Transfer admin of Riverside FC');
    await press(/^Priya Nair/);
    await screen.findByText('Transfer admin to Priya Nair?');
    fireEvent.press(screen.getByLabelText('Transfer admin'));
    await screen.findByText('Priya Nair now owns the club');
    await deleteAccount();
    expect(app.club.record.ownerId).toBe(editor.id);
  });

  it('goes on once the last club is deleted', async () => {
    const app = await openSettings();
    await press('Delete account');
    await press('Delete club Riverside FC');
    await fillField('Type DELETE to confirm', 'DELETE');
    await press('Delete for everyone');
    await screen.findByText('Riverside FC was deleted');
    await deleteAccount();
    expect(app.server.database.users.size).toBe(0);
  });
});
