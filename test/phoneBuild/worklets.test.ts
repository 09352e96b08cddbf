import { join } from 'node:path';
import ts from 'typescript';
import { PROJECT_DIRECTORY } from '../../dev/scripts/processes';
import { findNonWorkletCalls } from './findNonWorkletCalls';

const { fileNames, options } = ts.getParsedCommandLineOfConfigFile(
  join(PROJECT_DIRECTORY, 'tsconfig.json'),
  {},
  ts.sys,
);

test('a call from a Reanimated callback to a plain function is reported', () => {
  const program = ts.createProgram(
    [join(__dirname, 'fixtures/nonWorkletCall.ts')],
    options,
  );

  expect(findNonWorkletCalls(program)).toEqual([
    expect.stringMatching(/:13 getPlainValue$/),
  ]);
});

test('every function that the app calls on the UI thread is a worklet', () => {
  expect(findNonWorkletCalls(ts.createProgram(fileNames, options))).toEqual([]);
});
