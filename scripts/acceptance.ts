// Runs acceptance checks by number. A check is every Jest or Playwright test whose title starts "acceptance N:".
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { run } from './run';

const CHECK_COUNT = 32;
const asked = process.argv.slice(2);
const numbers = asked.length > 0 ? asked : Array.from({ length: CHECK_COUNT }, (_, index) => String(index + 1));

function filesHolding(folder: string, wanted: readonly string[]): string[] {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(test|spec)\.tsx?$/.test(name))
    .map((name) => join(folder, name))
    .filter((file) => wanted.some((number) => readFileSync(file, 'utf8').includes(`acceptance ${number}:`)));
}

const missing = numbers.filter((number) =>
  ['__tests__', 'e2e'].every((folder) => filesHolding(folder, [number]).length === 0),
);
if (missing.length > 0) {
  console.error(`No test for acceptance check ${missing.join(', ')}`);
  process.exit(1);
}

const titles = `acceptance (${numbers.join('|')}):`;
const unitFiles = filesHolding('__tests__', numbers);
if (unitFiles.length > 0) run('npx', ['jest', '--testNamePattern', titles, '--runTestsByPath', ...unitFiles]);
if (filesHolding('e2e', numbers).length > 0) run('npx', ['tsx', 'scripts/e2e.ts', '--grep', titles]);
