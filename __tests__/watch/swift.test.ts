import { readdirSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { BUTTONS } from '@/services/reminders/buttons';
import { WATCH_VERSION } from '@/src/validators/watch/watch';

registerDynamicLanguage({ swift });

const FOLDER = 'targets/watch';
const read = (file: string) => readFileSync(`${FOLDER}/${file}`, 'utf8');
const treeOf = (source: string) => parse('swift', source).root();

/** The parser marks what it cannot place as an error, and makes up an empty node for what is missing. */
function faultsIn(node: SgNode): string[] {
  const isFault = node.kind() === 'ERROR' || node.text() === '';
  return isFault ? [`line ${node.range().start.line + 1}: ${node.kind()}`] : node.children().flatMap(faultsIn);
}

test.each(readdirSync(FOLDER).filter((file) => file.endsWith('.swift')))('%s has no syntax error', (file) => {
  expect(faultsIn(treeOf(read(file)))).toEqual([]);
});

test.each(['struct A { func f( {} }', 'struct A {', 'let x = = 3 ]'])('the check finds the fault in %j', (source) => {
  expect(faultsIn(treeOf(source))).not.toEqual([]);
});

const structs = new Map(
  treeOf(read('Messages.swift'))
    .findAll({ rule: { kind: 'class_declaration' } })
    .map((struct) => [
      struct.field('name')!.text(),
      [...struct.text().matchAll(/^ {2}let (\w+): (.+)$/gm)].map(([, name, type]) => ({ name, type })),
    ]),
);

/** Holds a value to a Swift type as Codable would, and allows no field that Swift would drop. */
function expectToDecode(value, type: string) {
  if (type.endsWith('?')) return value === null || expectToDecode(value, type.slice(0, -1));
  if (type === 'String') return expect(typeof value).toBe('string');
  if (type === 'Int') return expect(value | 0).toBe(value);
  if (type === 'Int64') return expect(Number.isSafeInteger(value)).toBe(true);
  if (type.startsWith('[')) {
    expect(value.length).toBeGreaterThan(0);
    return value.forEach((item) => expectToDecode(item, type.slice(1, -1)));
  }
  const fields = structs.get(type)!;
  expect(Object.keys(value).sort()).toEqual(fields.map(({ name }) => name).sort());
  for (const field of fields) expectToDecode(value[field.name], field.type);
}

test.each(['Entry', 'Press', 'Receipt', 'Snapshot'])('the example %s fits its Swift type', (type) => {
  expectToDecode(JSON.parse(read(`examples/${type.toLowerCase()}.json`)), type);
});

test('both sides speak the same version', () => {
  expect(read('Messages.swift')).toContain(`let messageVersion = ${WATCH_VERSION}\n`);
});

test('the watch passes on every button that a notification has', () => {
  const labels = /labels = \[(.+)\]/.exec(read('NotificationButtons.swift'))![1];
  expect([...labels.matchAll(/"(\w+)":/g)].map(([, button]) => button)).toEqual(BUTTONS);
  expect(read('WatchApp.swift')).toContain('@WKApplicationDelegateAdaptor(NotificationButtons.self)');
});
