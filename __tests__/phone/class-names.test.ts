import { readdirSync, readFileSync } from 'node:fs';

import { parse } from '@babel/parser';
import { traverse } from '@babel/types';

import { palettes } from '@/constants/colors';

import { phoneStyles } from '../support/phone-styles';

const PHONE_FILES = ['app', 'components']
  .flatMap((folder) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => `${folder}/${file}`))
  .filter((file) => /(?<!\.web)\.tsx?$/.test(file));

const declarationsOf = (name: string) => (phoneStyles.rules[name]?.n ?? []).flatMap((rule) => rule.d ?? []);
const compiles = (name: string) => declarationsOf(name).length > 0 && !phoneStyles.rules[name].warnings;

/** The words of each string in a className, and of each other string that looks like a list of classes. */
function classesIn(source: string): string[] {
  const classes: string[] = [];
  traverse(parse(source, { sourceType: 'module', plugins: ['typescript', 'jsx'] }), (node, ancestors) => {
    if (node.type !== 'StringLiteral' && node.type !== 'TemplateElement') return;
    const words = (typeof node.value === 'string' ? node.value : node.value.raw).split(/\s+/).filter(Boolean);
    const isCompared = ancestors.at(-1).node.type === 'BinaryExpression';
    const isInAttribute = ancestors.some(
      ({ node }) => node.type === 'JSXAttribute' && /lassName$/.test(node.name.name),
    );
    const looksLikeClass = (word: string) => /^(bg|border|text)-/.test(word) || (word.includes('-') && compiles(word));
    if (!isCompared && (isInAttribute || words.some(looksLikeClass))) classes.push(...words);
  });
  return classes;
}

const deadClassesIn = (source: string) =>
  classesIn(source).filter((name) => !name.startsWith('web:') && !compiles(name));

test('the check finds dead classes in attributes and in tables of variants', () => {
  const source =
    "const KINDS = { a: 'flex-row h-13', b: 'bg-none-such' }; <View className={`w-13 ${a ? 'gap-2' : 'gro'}`} />";
  expect(deadClassesIn(source)).toEqual(['h-13', 'bg-none-such', 'w-13', 'gro']);
});

test('every class compiles to a style on a phone', () => {
  const dead = PHONE_FILES.flatMap((file) =>
    deadClassesIn(readFileSync(file, 'utf8')).map((name) => `${file}: ${name}`),
  );
  expect(dead).toEqual([]);
});

test('a class that names a colour sets nothing else', () => {
  const namesColour = (name: string) => name.replace(/^[^-]+-/, '') in palettes.light || name === 'border-hairline';
  const setsSize = (name: string) => /width|size/i.test(JSON.stringify(declarationsOf(name)));
  expect(Object.keys(phoneStyles.rules).filter(namesColour).filter(setsSize)).toEqual([]);
});
