// React only prints that a screen changed while no test was waiting for it. Such a test passes or fails by luck.
import { format } from 'node:util';

const warnings: string[] = [];
const print = console.error;

console.error = (...parts) => {
  if (/\bact\(/.test(String(parts[0]))) warnings.push(new Error(format(...parts).split('\n')[0]).stack);
  else print(...parts);
};

const expectNone = () => expect(warnings.splice(0)).toEqual([]);
afterEach(expectNone);
afterAll(expectNone);
