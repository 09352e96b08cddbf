import { join } from 'node:path';
import ts from 'typescript';
import { PROJECT_DIRECTORY } from '../../dev/scripts/processes';
import { findNonWorkletCalls } from './findNonWorkletCalls';
import { findUncapturedValues } from './findUncapturedValues';

const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
  join(PROJECT_DIRECTORY, 'tsconfig.json'),
  {},
  ts.sys,
);
const fixturePaths = ts.sys.readDirectory(join(__dirname, 'fixtures'));

// One program serves all tests, because loading the libraries' types takes most of the time.
const program = ts.createProgram([...fileNames, ...fixturePaths], options);
const nonWorkletCalls = findNonWorkletCalls(program);
const uncapturedValues = findUncapturedValues(program);

const isInFixture = location => location.includes('/fixtures/');
const isInApp = location => !isInFixture(location);

test('a call from a Reanimated callback to a plain function is reported', () => {
  expect(nonWorkletCalls.filter(isInFixture)).toEqual([
    expect.stringMatching(/:13 getPlainValue\(\)$/),
  ]);
});

test('a value that a worklet cannot capture is reported', () => {
  expect(uncapturedValues.filter(isInFixture)).toEqual([
    expect.stringMatching(/:3 STEP$/),
    expect.stringMatching(/:5 LIMIT$/),
  ]);
});

test('every function that the app calls on the UI thread is a worklet', () => {
  expect(nonWorkletCalls.filter(isInApp)).toEqual([]);
});

test('every worklet of the app captures the values that it reads', () => {
  expect(uncapturedValues.filter(isInApp)).toEqual([]);
});
