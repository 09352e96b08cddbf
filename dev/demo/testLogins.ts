import type { Role } from '../../src/domain/documents/types';

export interface TestLogin {
  role: Role;
  email: string;
  password: string;
  displayName: string;
}

const PASSWORD = 'chalkline-demo';

function createLogin(role: Role, displayName: string): TestLogin {
  return {
    role,
    email: `${role}@riverside.example`,
    password: PASSWORD,
    displayName,
  };
}

export const ADMIN_LOGIN = createLogin('admin', 'Alex Morgan');

export const STAFF_LOGINS = [
  createLogin('editor', 'Sam Rivera'),
  createLogin('viewer', 'Jo Lindgren'),
];

export const TEST_LOGINS = [ADMIN_LOGIN, ...STAFF_LOGINS];
