import { format } from 'node:util';
import { SORTABLES_WARNING } from '../../dev/knownWarnings';

let messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  const message = format(...parts);
  if (!message.includes(SORTABLES_WARNING)) {
    messages.push(message);
  }
}

// A test that expects a message replaces the method with its own jest.spyOn.
beforeEach(() => {
  messages = [];
  console.warn = recordMessage;
  console.error = recordMessage;
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(`unexpected console output:\n${messages.join('\n\n')}`);
  }
});
