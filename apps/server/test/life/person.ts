import { once } from 'node:events';

import type { Account, TestServer } from '../support/server';
import { openSocket } from '../support/socket';

/** Someone with the app open. They have no `account` while their number is unknown to the hub. */
export function createPerson(server: TestServer, name: string, phone: string) {
  let link: Awaited<ReturnType<typeof openSocket>> | undefined;
  const events = [];

  const person = {
    name,
    phone,
    isStaff: false,
    account: undefined as Account | undefined,
    /** A staff device's offline copy, which only deltas keep up. */
    device: { cursors: '', copy: { hubs: [], sessions: [] } },

    /** Signs in again if the last act ended their sign-in. */
    async stayIn() {
      if (link?.types.includes('signed_out') === false) return;
      const user = await server.ctx.db
        .selectFrom('users')
        .select('id')
        .where('phone', '=', phone)
        .executeTakeFirst();
      person.account = user && (await server.signIn(phone));
      link = person.account && (await openSocket(server.url, person.account.token));
      link?.socket.on('message', (data) => events.push(JSON.parse(data.toString())));
    },

    /** The kinds of change, and the other events, that their socket got before the last one. */
    async hear(): Promise<string[]> {
      const isLast = (event) => event.isLast || event.type === 'signed_out';
      while (link && !events.some(isLast)) await once(link.socket, 'message');
      return events.splice(0).flatMap((event) => (event.isLast ? [] : (event.kinds ?? event.type)));
    },
  };
  return person;
}

export type Person = ReturnType<typeof createPerson>;

/** A socket sends `access_changed` after all that it had before, so one of those ends the wait. */
export async function hearAll(server: TestServer, people: Person[]) {
  server.ctx.publish(['everyone'], { type: 'access_changed', isLast: true });
  const heard = new Map<Person, string[]>();
  for (const person of people) heard.set(person, await person.hear());
  for (const person of people) await person.stayIn();
  return heard;
}
