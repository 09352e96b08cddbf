import fc from 'fast-check';
import { parseAppLink } from './appLinks';

const DOCUMENT_ID = '0198f1c2-7a3b-7c4d-8e5f-6a7b8c9d0e1f';

it.each([
  ['chalkline://sign-in/Ab-9_z', 'signIn'],
  ['chalkline://invite/Ab-9_z', 'invite'],
  ['https://api.club.example/open/invite/Ab-9_z?utm=mail', 'invite'],
  ['Join us: <https://api.club.example/open/invite/Ab-9_z>.', 'invite'],
])('reads the token of %j', (text, kind) => {
  expect(parseAppLink(text)).toEqual({ kind, token: 'Ab-9_z' });
});

it.each([
  ['exercise', 'exercise'],
  ['session', 'session'],
  ['match', 'matchSetup'],
  ['event', 'event'],
])('maps the path %s to the document type %s', (path, documentType) => {
  expect(parseAppLink(`chalkline://${path}/${DOCUMENT_ID}`)).toEqual({
    kind: 'document',
    target: { documentType, documentId: DOCUMENT_ID },
  });
});

it.each([
  'chalkline://',
  'chalkline://invite/',
  'chalkline://settings/1',
  'https://club.example/invite/Ab-9_z',
  `chalkline://invite/${'a'.repeat(129)}`,
])('finds no link in %j', text => {
  expect(parseAppLink(text)).toBeUndefined();
});

it('never returns a token that could change a request path', () => {
  fc.assert(
    fc.property(fc.string(), suffix => {
      const link = parseAppLink(`chalkline://invite/a${suffix}`);
      expect(link.token).toBe(encodeURIComponent(link.token));
    }),
    { seed: 7 },
  );
});
