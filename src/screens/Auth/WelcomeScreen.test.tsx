import { screen } from '@testing-library/react-native';
import { PASSWORD } from '../../../test/SeededClub';
import { TestApp } from '../../../test/TestApp';
import {
  fillField,
  findTabs,
  press,
  submitCredentials,
} from '../../../test/userActions';

async function launchSignedOut(options?) {
  const app = new TestApp(options);
  await app.launchWithStoredState();
  return app;
}

async function requestCode(app, buttonName = 'Email me a sign-in link') {
  await fillField('Email', app.user.email);
  await press(buttonName);
  await screen.findByText('Check your inbox');
  return app.server.database.mails.at(-1).code;
}

describe('with a password', () => {
  it('signs in with an address that was pasted with a name', async () => {
    const app = await launchSignedOut();
    await submitCredentials('Sign in', `Alex <${app.user.email}>`, PASSWORD);
    expect(await findTabs()).toBeVisible();
  });

  it('names each invalid field and sends nothing', async () => {
    const app = await launchSignedOut();
    await submitCredentials('Create account', 'sam@club', 'short');
    expect(await screen.findByText(/address like/)).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
    expect(app.server.requests).toEqual([]);
  });

  it('keeps what was typed after a wrong password', async () => {
    const app = await launchSignedOut();
    await submitCredentials('Sign in', app.user.email, 'wrong-password');
    expect(await screen.findByText(/don’t match/)).toBeVisible();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(app.user.email);
  });

  it('offers a retry when the server is unreachable', async () => {
    const app = await launchSignedOut();
    await app.setOffline(true);
    await submitCredentials('Sign in', app.user.email, PASSWORD);
    await screen.findByText(/Can’t reach Chalkline/);
    await app.setOffline(false);
    await press('Retry');
    expect(await findTabs()).toBeVisible();
  });

  it('says that an address already has an account', async () => {
    const app = await launchSignedOut();
    await submitCredentials('Create account', app.user.email, PASSWORD);
    expect(await screen.findByText(/already an account/)).toBeVisible();
  });
});

describe('with a mailed code', () => {
  it('asks for the address first', async () => {
    await launchSignedOut();
    await press('Email me a sign-in link');
    expect(await screen.findByText('Enter an email address.')).toBeVisible();
  });

  it('signs in with a code pasted inside a sentence', async () => {
    const app = await launchSignedOut();
    await fillField('Code', `Your code is ${await requestCode(app)}.`);
    expect(await findTabs()).toBeVisible();
  });

  it('reports a wrong code', async () => {
    const app = await launchSignedOut();
    await requestCode(app);
    await fillField('Code', '000000');
    expect(await screen.findByText(/wrong or has expired/)).toBeVisible();
  });

  it('empties the boxes when a new code is sent', async () => {
    const app = await launchSignedOut();
    await requestCode(app);
    await fillField('Code', '000000');
    await press('Send a new code');
    await screen.findByText('A new code is on its way');
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('replaces a forgotten password', async () => {
    const app = await launchSignedOut();
    await fillField('Code', await requestCode(app, 'Forgot your password?'));
    await fillField('New password', 'a new password');
    await press('Save password');
    await findTabs();
    expect(app.server.database.passwords.get(app.user.id)).toBe(
      'a new password',
    );
  });

  it('asks for a new password when the server cleared the old one', async () => {
    const app = await launchSignedOut({ user: { isEmailConfirmed: false } });
    await fillField('Code', await requestCode(app));
    expect(await screen.findByText(/so we removed it/)).toBeVisible();
  });

  it('does not repeat a password prompt that was dismissed', async () => {
    const app = await launchSignedOut();
    await fillField('Code', await requestCode(app, 'Forgot your password?'));
    await press('Not now');
    await app.restart();
    expect(await findTabs()).toBeVisible();
  });
});
