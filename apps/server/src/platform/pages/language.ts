import { type Language, LANGUAGES } from '@makerspace/domain/people';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Each language under its own name, so that a visitor can find theirs from any other. */
export const OWN_NAMES: Record<Language, string> = { si: 'සිංහල', ta: 'தமிழ்', en: 'English' };

function toLanguage(tag: string | null | undefined): Language | undefined {
  const primary = tag?.trim().toLowerCase().split('-')[0];
  return LANGUAGES.find((language) => language === primary);
}

export function queryOf(request: FastifyRequest): URLSearchParams {
  return new URLSearchParams(/\?.*/s.exec(request.url)?.[0]);
}

/** The switch's choice, or else the browser's, or else English. No cookie remembers it. */
export function visitorLanguage(request: FastifyRequest): Language {
  return (
    toLanguage(queryOf(request).get('lang')) ??
    new Negotiator(request).languages().map(toLanguage).find(Boolean) ??
    'en'
  );
}
