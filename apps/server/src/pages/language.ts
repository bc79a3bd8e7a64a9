import { type Language, LANGUAGES } from '@makerspace/domain/people';
import type { FastifyRequest } from 'fastify';

/** Each language under its own name, so that a visitor can find theirs from any other. */
export const OWN_NAMES: Record<Language, string> = { si: 'සිංහල', ta: 'தமிழ்', en: 'English' };

function toLanguage(tag: string | null | undefined): Language | undefined {
  const primary = tag?.trim().toLowerCase().split('-')[0];
  return LANGUAGES.find((language) => language === primary);
}

function mostWanted(acceptLanguage: string): Language | undefined {
  return acceptLanguage
    .split(',')
    .map((range) => range.split(/;\s*q=/i))
    .map(([tag, weight = '1']) => ({ language: toLanguage(tag), weight: Number(weight) }))
    .filter(({ language, weight }) => language && weight > 0)
    .sort((first, second) => second.weight - first.weight)[0]?.language;
}

export function queryOf(request: FastifyRequest): URLSearchParams {
  return new URLSearchParams(/\?.*/s.exec(request.url)?.[0]);
}

/** The switch's choice, or else the browser's, or else English. No cookie remembers it. */
export function visitorLanguage(request: FastifyRequest): Language {
  return (
    toLanguage(queryOf(request).get('lang')) ??
    mostWanted(request.headers['accept-language'] ?? '') ??
    'en'
  );
}
