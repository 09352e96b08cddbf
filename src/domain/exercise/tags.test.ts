import { listTags, parseTags } from './tags';

test.each([
  'Passing, Warm up',
  'Passing;Warm up;',
  '#Passing #Warm up',
  ' Passing\r\n\r\nWarm   up ',
  'Passing\tWarm up',
  'Passing, passing, Warm up',
])('%j gives two clean tags', text => {
  expect(parseTags(text)).toEqual(['Passing', 'Warm up']);
});

test('tags are listed once, the most used first', () => {
  const exercises = [{ tags: ['Agility', 'Shooting'] }, { tags: ['shooting'] }];
  expect(listTags(exercises)).toEqual(['Shooting', 'Agility']);
});
