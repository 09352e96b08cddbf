import { createBufferedEmitter } from './createBufferedEmitter';

test('an event with no listener goes to the first listener only', () => {
  const emitter = createBufferedEmitter();
  const [first, second] = [jest.fn(), jest.fn()];

  emitter.emit('launch');
  emitter.subscribe(first);
  emitter.subscribe(second);

  expect(first.mock.calls).toEqual([['launch']]);
  expect(second).not.toHaveBeenCalled();
});

test('an unsubscribed listener receives nothing', () => {
  const emitter = createBufferedEmitter();
  const listener = jest.fn();

  emitter.subscribe(listener)();
  emitter.emit('press');

  expect(listener).not.toHaveBeenCalled();
});
