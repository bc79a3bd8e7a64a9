import type { Handler } from './handler';
import { mark } from './mark';
import { newcomer } from './newcomer';
import { note } from './note';
import { project } from './project';
import { projectRetraction } from './project-retraction';
import { session } from './session';
import { withdrawal } from './withdrawal';

/** Every kind of work that the outbox carries, by its items' `kind`. */
export const HANDLERS = {
  mark,
  note,
  session,
  newcomer,
  withdrawal,
  project,
  projectRetraction,
};

export type Kind = keyof typeof HANDLERS;
export type ItemOf<Name extends Kind> = Parameters<(typeof HANDLERS)[Name]['group']>[0];
export type OutboxItem = ItemOf<Kind>;

export function isKind(name: string): name is Kind {
  return Object.keys(HANDLERS).includes(name);
}

export function handlerOf({ kind }: { kind: Kind }): Handler<OutboxItem> {
  return HANDLERS[kind];
}

export function ofKind<Name extends Kind>(items: OutboxItem[], kind: Name): ItemOf<Name>[] {
  return items.filter((item): item is ItemOf<Name> => item.kind === kind);
}
