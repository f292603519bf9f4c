import type { Frame, Page } from '@playwright/test';

import { en } from '@/src/i18n/en';

const wordsIn = (text: string): string[] =>
  text
    .replace(/{{.*?}}/g, '')
    .toLowerCase()
    .match(/\p{Script=Latin}{3,}/gu) ?? [];
const textOf = (catalogue): string =>
  typeof catalogue === 'string' ? catalogue : Object.values(catalogue).map(textOf).join(' ');

const TWELVE_MONTHS_AND_A_WEEK = Array.from({ length: 19 }, (_, at) => Date.UTC(2026, Math.min(at, 11), 2 + at));
const calendarOf = (language: string): string =>
  (['long', 'short'] as const)
    .map((length) => new Intl.DateTimeFormat(language, { month: length, weekday: length }))
    .flatMap(({ format }) => TWELVE_MONTHS_AND_A_WEEK.map(format))
    .join(' ');

/** What a person can read or hear. */
export const shownText = (page: Page | Frame) =>
  page.evaluate(() => {
    const labelled = [...document.querySelectorAll('[aria-label], [placeholder], img')].filter((node) =>
      node.checkVisibility(),
    );
    const labels = labelled.flatMap((node) =>
      ['aria-label', 'placeholder', 'alt'].map((name) => node.getAttribute(name)),
    );
    return [document.body.innerText, ...labels].join(' ');
  });

/** The English words, and any bare keys, in a text that should be in the catalogue's language. */
export function englishIn(text: string, language: string, catalogue, typed = ''): string[] {
  const own = new Set(wordsIn(`${textOf(catalogue)} ${calendarOf(language)} ${typed} English`));
  const english = new Set(wordsIn(`${textOf(en)} ${calendarOf('en')}`));
  const keys = text.match(new RegExp(`\\b(${Object.keys(en).join('|')})\\.\\w[\\w.]+`, 'g')) ?? [];
  return [...new Set([...wordsIn(text).filter((word) => english.has(word) && !own.has(word)), ...keys])];
}

export const clippedText = (page: Page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], input')]
      .filter(
        (node) => node.checkVisibility() && (!document.querySelector('[aria-modal]') || node.closest('[aria-modal]')),
      )
      .filter((node) => node.getBoundingClientRect().right > innerWidth + 1 || node.getBoundingClientRect().left < -1)
      .map((node) => node.textContent),
  );
