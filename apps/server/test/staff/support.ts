import type { Account } from '../support/server';

/** A reader's notifications, newest first. */
export const inboxOf = async (reader: Account) => (await reader.ok('GET', '/notifications')).items;

export const titlesOf = async (reader: Account) => (await inboxOf(reader)).map((it) => it.title);
