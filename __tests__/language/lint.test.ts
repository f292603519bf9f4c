import { Linter } from 'eslint';

import config from '@/eslint.config';

const rules = config.findLast((part) => part.rules?.['no-restricted-syntax']).rules;
const complaintsAbout = (code: string) =>
  new Linter().verify(code, { rules, languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } } });

test.each([
  '<Text>Saved</Text>',
  "<Text>{isDone ? 'Saved' : t('a')}</Text>",
  '<Button label="Save" />',
  '<Row aria-label={`${count} readings`} />',
  "show({ message: 'Reading saved' })",
  "const title = () => 'Low'",
])('ESLint refuses text that bypasses the catalogue: %s', (code) => {
  expect(complaintsAbout(code)).toMatchObject([{ ruleId: 'no-restricted-syntax' }]);
});

test('and lets through what comes from it', () => {
  expect(complaintsAbout("<Row kind='quiet' title={t('a.b')}>{`${first} · ${second}`}</Row>")).toEqual([]);
});
