import { isSoleAdmin, listInvites, listMembers } from './staff';

function buildMember(name, role, status = 'active') {
  return {
    userId: name,
    displayName: name,
    invitedEmail: `${name}@club.example`,
    role,
    status,
  };
}

it('orders members by role and then by name', () => {
  const members = listMembers([
    buildMember('Ana', 'viewer'),
    buildMember('Zoe', 'editor'),
    buildMember('Ben', 'editor'),
    buildMember('Sam', 'admin'),
  ]);
  expect(members.map(member => member.displayName)).toEqual([
    'Sam',
    'Ben',
    'Zoe',
    'Ana',
  ]);
});

it('lists only pending invites as invites', () => {
  const invite = buildMember('Ana', 'viewer', 'invited');
  expect(
    listInvites([
      buildMember('Sam', 'admin'),
      buildMember('Ben', 'editor', 'revoked'),
      invite,
    ]),
  ).toEqual([invite]);
});

it('does not count a revoked admin as a second admin', () => {
  const memberships = [
    buildMember('Sam', 'admin'),
    buildMember('Ben', 'admin', 'revoked'),
  ];
  expect(isSoleAdmin(memberships, 'Sam')).toBe(true);
});

it('finds no sole admin in a club with two admins', () => {
  const memberships = [
    buildMember('Sam', 'admin'),
    buildMember('Ben', 'admin'),
  ];
  expect(isSoleAdmin(memberships, 'Sam')).toBe(false);
});
