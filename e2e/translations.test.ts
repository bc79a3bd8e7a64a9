import { readdirSync } from 'node:fs';

import { expect, test } from 'vitest';

import { bundle as en } from '@/locales/en';
import { bundle as si } from '@/locales/si';
import { bundle as ta } from '@/locales/ta';

import { flatten } from './support/texts';

const english = new Map(flatten(en));
const placeholders = (text = '') => [...new Set(text.match(/{{[^}]+}}/g))].sort();

const OTHERS = [
  { language: 'Tamil', texts: flatten(ta), foreign: /\p{Script=Sinhala}/u },
  { language: 'Sinhala', texts: flatten(si), foreign: /\p{Script=Tamil}/u },
];

test.each(OTHERS)('$language has every key, and no others', ({ texts }) => {
  expect(texts.map(([key]) => key).sort()).toEqual([...english.keys()].sort());
});

test.each(OTHERS)('$language keeps each placeholder', ({ texts }) => {
  // A singular may leave its count out in one language and not in another.
  const source = (key: string) => english.get(key.replace(/_one$/, '_other'));
  const kept = (key: string, text?: string) =>
    placeholders(text).filter((name) => !(key.endsWith('_one') && name === '{{count}}'));
  expect(
    texts.filter(([key, text]) => `${kept(key, text)}` !== `${kept(key, source(key))}`),
  ).toEqual([]);
});

test.each(OTHERS)('$language is in its own script', ({ texts, foreign }) => {
  const isEnglishSentence = (text: string) =>
    /^[ -~]+$/.test(text) && /[a-z]{2} [a-z]{2}/i.test(text);
  expect(
    texts.filter(([, text]) => !text.trim() || foreign.test(text) || isEnglishSentence(text)),
  ).toEqual([]);
});

test('a Sinhala singular has no literal 1, since 0 takes that form too', () => {
  const singulars = flatten(si).filter(([key]) => key.endsWith('_one'));
  expect(singulars.length).toBeGreaterThan(0);
  expect(singulars.filter(([, text]) => /\b1\b/.test(text))).toEqual([]);
});

test('every failure that the server names has a translation', async () => {
  const source = new URL('../apps/server/src/', import.meta.url);
  const files = readdirSync(source, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith('problems.ts'),
  );
  const codes = [];
  for (const file of files) {
    const exported = Object.values<object>(await import(new URL(file, source).href));
    codes.push(...exported.flatMap((table) => Object.keys(table)));
  }
  const explained = new Set(
    [...english.keys()].map((key) => /^\w+\.errors\.(\w+)$/.exec(key)?.[1]),
  );
  expect(codes).toContain('wrong_code');
  expect(codes.filter((code) => !explained.has(code))).toEqual([]);
});
