import fc from 'fast-check';
import { createFileName } from './fileName';

test.each([
  ['Attack / defence: 4v2?', 'Attack defence 4v2'],
  ['../../notes', 'notes'],
  ['100% #1', '100 1'],
  ['Posse de bola ⚽ 守備', 'Posse de bola ⚽ 守備'],
  ['///', 'Chalkline'],
])('the title %j gives the file name %j', (title, expected) => {
  expect(createFileName(title)).toBe(expected);
});

test('any title gives a name that a file system accepts', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 80, size: 'max' }),
      title => {
        const fileName = createFileName(title, '2027-01-12');
        expect(fileName).toMatch(/^[^.\s][^/\\:*?"<>|]*$/);
        expect(Buffer.byteLength(`${fileName}.pdf`)).toBeLessThan(255);
      },
    ),
    { seed: 1 },
  );
});
