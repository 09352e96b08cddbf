import {
  credentialsSchema,
  emailSchema,
  extractCode,
  passwordChangeSchema,
  profileSchema,
  supportMessageSchema,
} from './schemas';

const validatePassword = password =>
  credentialsSchema.validateSyncAt('password', { password });

describe('emailSchema', () => {
  it.each([
    '  Sam@Club.Example ',
    'Sam Reyes <sam@club.example>',
    '"Reyes, Sam" <sam@club.example>;',
    'mailto:sam@club.example',
    '\u202asam@club.example\u202c',
    'sam@club.example.',
  ])('extracts the address from %j', text => {
    expect(emailSchema.validateSync(text)).toBe('sam@club.example');
  });

  it.each(['sam', 'sam@club', 'sam@club..example', 'sam reyes@club.example'])(
    'rejects %j with an example',
    text => {
      expect(() => emailSchema.validateSync(text)).toThrow(
        'Enter an address like name@club.example.',
      );
    },
  );

  it.each([
    'sam@club.example, ana@club.example',
    'Sam <sam@club.example>; Ana <ana@club.example>',
  ])('rejects the list %j', text => {
    expect(() => emailSchema.validateSync(text)).toThrow(
      'Enter one address at a time.',
    );
  });

  it('asks for a blank address', () => {
    expect(() => emailSchema.validateSync('  ')).toThrow(
      'Enter an email address.',
    );
  });
});

describe('a password', () => {
  it('keeps its surrounding spaces', () => {
    expect(validatePassword(' pass word ')).toBe(' pass word ');
  });

  it('has at least 8 code points', () => {
    expect(() => validatePassword('🏐🏐🏐🏐')).toThrow('at least 8');
  });

  it('may fill 72 bytes', () => {
    expect(validatePassword('é'.repeat(36))).toHaveLength(36);
  });

  it('may not exceed 72 bytes', () => {
    expect(() => validatePassword('é'.repeat(37))).toThrow('up to 72');
  });
});

describe('passwordChangeSchema', () => {
  const change = { currentPassword: '', newPassword: 'new password' };

  it('accepts a blank current password by default', () => {
    expect(passwordChangeSchema.isValidSync(change)).toBe(true);
  });

  it('requires the current password when the context needs it', () => {
    expect(() =>
      passwordChangeSchema.validateSync(change, {
        context: { needsCurrentPassword: true },
      }),
    ).toThrow('Enter your current password.');
  });
});

it('collapses the white space of a pasted name', () => {
  const profile = { displayName: ' Sam\n Reyes ', defaultSport: 'futsal' };
  expect(profileSchema.validateSync(profile).displayName).toBe('Sam Reyes');
});

it('rejects a support message of only white space', () => {
  expect(() => supportMessageSchema.validateSync({ body: ' \n' })).toThrow(
    'Tell us how we can help.',
  );
});

it.each([
  ['123', '123'],
  ['123 456', '123456'],
  ['Valid for 15 minutes: 123456.', '123456'],
  ['1234567', '123456'],
])('extractCode(%j) is %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
