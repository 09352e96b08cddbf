import { sortExercises } from './sortExercises';

const exercises = [
  { title: 'Rondo 10', durationMin: 5, updatedAt: '2027-01-10T12:00:00+05:00' },
  { title: 'Échauffement', durationMin: 20, updatedAt: '2027-01-10T09:00:00Z' },
  { title: 'rondo 2', durationMin: 12, updatedAt: '2027-01-11T09:00:00Z' },
];

function sortTitles(sort) {
  return sortExercises(exercises, sort).map(exercise => exercise.title);
}

test('the most recent instant comes first, whatever its offset', () => {
  expect(sortTitles('recent')).toEqual(['rondo 2', 'Échauffement', 'Rondo 10']);
});

test('titles sort without case or accents, and numbers by value', () => {
  expect(sortTitles('title')).toEqual(['Échauffement', 'rondo 2', 'Rondo 10']);
});

test('the shortest duration comes first', () => {
  expect(sortTitles('duration')).toEqual([
    'Rondo 10',
    'rondo 2',
    'Échauffement',
  ]);
});
