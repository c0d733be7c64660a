/** A console error or warning fails its test. A test that expects one spies on the console. */
import { format } from 'node:util';

const complaints: string[] = [];
const record = (...parts: unknown[]) => void complaints.push(format(...parts));

beforeEach(() => {
  console.error = record;
  console.warn = record;
});

afterEach(() => {
  const unexpected = complaints.splice(0);
  if (unexpected.length > 0)
    throw new Error(`Unexpected in the console:\n${unexpected.join('\n\n')}`);
});
