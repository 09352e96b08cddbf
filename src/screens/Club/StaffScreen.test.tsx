import { screen, waitFor } from '@testing-library/react-native';
import { seedUser } from '../../../test/SeededClub';
import { TestApp } from '../../../test/TestApp';
import { fillField, pickOption, press } from '../../../test/userActions';

const INVITED_EMAIL = 'new@club.example';

async function openStaff(options?) {
  const app = new TestApp(options);
  const editor = seedUser(app.server, { displayName: 'Priya Nair' });
  const membership = app.club.setRole(editor, 'editor');
  app.club.invite(INVITED_EMAIL, 'viewer');
  await app.launch();
  await app.navigate('Staff');
  return { app, editor, membership };
}

async function chooseAction(memberName, actionName) {
  await press(new RegExp(`^${memberName}`));
  await press(new RegExp(`^${actionName}`));
}

describe('inviting', () => {
  it('lists the invite as pending, with the chosen role', async () => {
    await openStaff();
    await press('Invite staff');
    await fillField('Their email', 'Ana@Club.Example ');
    await pickOption('Role', 'viewer');
    await press('Send invite');
    expect(
      await screen.findByRole('button', {
        name: /^ana@club.example, Viewer, Invite expires/,
      }),
    ).toBeVisible();
  });

  it('says that staff see the whole club', async () => {
    await openStaff();
    await press('Invite staff');
    expect(await screen.findByText(/^Staff see the whole club/)).toBeVisible();
  });

  it('shows "Already on staff" for a member', async () => {
    const { editor } = await openStaff();
    await press('Invite staff');
    await fillField('Their email', editor.email);
    await press('Send invite');
    expect(await screen.findByText('Already on staff')).toBeVisible();
  });

  it('opens Subscription in an expired club', async () => {
    const { app } = await openStaff();
    app.club.expireTrial();
    await app.settle();
    await press('Invite staff');
    expect(await screen.findByText('Your free trial has ended')).toBeVisible();
  });
});

describe('an admin', () => {
  it('resends an invite', async () => {
    const { app } = await openStaff();
    await chooseAction(INVITED_EMAIL, 'Resend invite');
    await screen.findByText(/sent again/);
    expect(app.server.database.mails).toHaveLength(2);
  });

  it('cancels an invite', async () => {
    await openStaff();
    await chooseAction(INVITED_EMAIL, 'Cancel invite');
    await screen.findByText('Invite cancelled');
    expect(screen.queryByText('Pending invites')).toBeNull();
  });

  it('changes a role', async () => {
    const { membership } = await openStaff();
    await chooseAction('Priya Nair', 'Change role');
    await pickOption('Role', 'viewer');
    await press('Save role');
    await waitFor(() => expect(membership.role).toBe('viewer'));
  });

  it('transfers admin, which moves the ownership', async () => {
    const { app, editor } = await openStaff();
    await chooseAction('Priya Nair', 'Transfer admin');
    await screen.findByText('Transfer admin to Priya Nair?');
    await press('Transfer admin');
    await screen.findByText('Priya Nair now owns the club');
    expect(app.club.record.ownerId).toBe(editor.id);
  });

  it('removes a member after a question', async () => {
    await openStaff();
    await chooseAction('Priya Nair', 'Remove from staff');
    await screen.findByText('Remove Priya Nair?');
    await press('Remove from staff');
    await screen.findByText('Priya Nair was removed');
    expect(screen.queryByText('Priya Nair')).toBeNull();
  });

  it('is told when a change fails offline', async () => {
    const { app } = await openStaff();
    await app.setOffline(true);
    await chooseAction(INVITED_EMAIL, 'Cancel invite');
    expect(await screen.findByText(/Can’t reach Chalkline/)).toBeVisible();
  });

  it('cannot leave as the only admin', async () => {
    await openStaff();
    await chooseAction('Alex Morgan', 'Leave club');
    expect(await screen.findByText(/A club needs an admin/)).toBeVisible();
  });
});

describe('an editor', () => {
  it('has no controls for other staff', async () => {
    await openStaff({ role: 'editor' });
    await screen.findByText('Priya Nair');
    expect(screen.queryByRole('button', { name: /Priya Nair/ })).toBeNull();
    expect(screen.queryByRole('button', { name: 'Invite staff' })).toBeNull();
  });

  it('has no club after leaving the only one', async () => {
    await openStaff({ role: 'editor' });
    await chooseAction('Alex Morgan', 'Leave club');
    await screen.findByText('Leave Riverside FC?');
    await press('Leave club');
    expect(await screen.findByText('You’re not in a club')).toBeVisible();
  });

  it('is told when the club is taken away', async () => {
    const { app } = await openStaff({ role: 'editor' });
    app.club.revoke(app.user);
    expect(
      await screen.findByText(/no longer have access to Riverside FC/),
    ).toBeVisible();
    expect(await screen.findByText('You’re not in a club')).toBeVisible();
  });
});
