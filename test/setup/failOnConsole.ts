import { format } from 'node:util';

let messages: string[] = [];

function recordMessage(...parts: unknown[]) {
  messages.push(format(...parts));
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
