import type * as zod from 'zod';

import type * as fields from '../fields';
import type { Language } from '../people';

export interface Wording {
  title: string;
  body: string;
}

/** A screen of the app. A tab is returned to, and any other screen is opened on top. */
export interface Place {
  href: string;
  isTab: boolean;
  /** It opens in whichever role is in use, or with none. */
  isAboutAccount?: boolean;
}

export interface Subject {
  refId: string;
  /** Set when the reader gets the notification as a guardian. */
  studentId: string | null;
}

/** Handed to a kind, because the app words notifications at its start and must not load zod then. */
export type SchemaKit = typeof fields & { z: typeof zod };

/** A notification is stored as its kind and values, so that it reads in any language later. */
export interface Kind<Values, Look = unknown> {
  /** Stored notifications are read with it, so a field that is added later must be optional. */
  values(kit: SchemaKit): zod.ZodType<Values, Values>;
  /** The icon and tone of its row in the inbox. */
  look: Look;
  wording(values: Values, language: Language): Wording;
  place(values: Values, subject: Subject): Place;
}

export function defineKind<Values, const Look>(kind: Kind<Values, Look>): Kind<Values, Look> {
  return kind;
}

export const tab = (href: string): Place => ({ href, isTab: true });
export const screen = (href: string): Place => ({ href, isTab: false });
export const accountScreen = (href: string): Place => ({ ...screen(href), isAboutAccount: true });

/** A body, with a fact on each line. A student ID takes its own, so it never wraps at its hyphen. */
export function lines(...facts: (string | false | undefined)[]): string {
  return facts.filter(Boolean).join('\n');
}
