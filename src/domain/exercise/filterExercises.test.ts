import { filterExercises } from './filterExercises';

const defaults = {
  sport: 'football',
  kind: 'exercise',
  tags: [],
  objectives: [],
};
const exercises = [
  { ...defaults, title: 'Rondo 4 v 2', tags: ['Possession', 'Warm-up'] },
  { ...defaults, title: 'Canto curto', kind: 'setPiece', tags: ['possession'] },
  {
    ...defaults,
    title: 'Pressão alta',
    sport: 'futsal',
    objectives: ['Win the ball early'],
  },
];

function findTitles(filter) {
  return filterExercises(exercises, filter).map(exercise => exercise.title);
}

test('an empty filter keeps every exercise', () => {
  expect(findTitles({})).toHaveLength(3);
});

test('the sport filter keeps only that sport', () => {
  expect(findTitles({ sport: 'futsal' })).toEqual(['Pressão alta']);
});

test('the kind filter keeps only that kind', () => {
  expect(findTitles({ kind: 'setPiece' })).toEqual(['Canto curto']);
});

test('a tag matches in any letter case', () => {
  expect(findTitles({ tags: ['POSSESSION'] })).toHaveLength(2);
});

test('several tags must all be present', () => {
  expect(findTitles({ tags: ['Possession', 'Warm-up'] })).toEqual([
    'Rondo 4 v 2',
  ]);
});

test('the query ignores accents and letter case', () => {
  expect(findTitles({ query: 'PRESSAO' })).toEqual(['Pressão alta']);
});

test('query words match across the title and objectives, in any order', () => {
  expect(findTitles({ query: ' early  alta ' })).toEqual(['Pressão alta']);
});

test('pattern characters in the query are plain text', () => {
  expect(findTitles({ query: '.*(' })).toEqual([]);
});
