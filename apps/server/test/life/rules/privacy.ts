import { expect } from 'vitest';

import { PAGES, PART } from '../../privacy/consent-rule';
import type { View } from '../view';
import type { Child, Life } from '../world';

export async function checkOwnRecordsOnly(life: Life, view: View) {
  for (const person of life.guardians.filter((it) => it.account && !it.isStaff)) {
    const replies = view.repliesOf(person);
    const own = life.children.filter(({ guardians }) => guardians.has(person));
    const idsOf = (items) => items.map(({ id }) => id).sort();
    expect(idsOf(replies['/family'].items)).toEqual(idsOf(own));
    expect(idsOf(replies['/certificates'].items)).toEqual(
      idsOf(own.flatMap((it) => it.certificates)),
    );

    const others = life.children.filter((child) => !own.includes(child));
    const phones = life.people.filter((it) => it !== person).map(({ phone }) => phone);
    const text = JSON.stringify(replies);
    const leaked = [...others.flatMap(({ names }) => names), ...phones].filter((it) =>
      text.includes(it),
    );
    expect(leaked, `what the ${person.name} reads of others`).toEqual([]);

    const foreign = life.projects.filter(({ makers }) => !makers.some((it) => own.includes(it)));
    const part = life.random.pick(['', '/calendar', '/attendance', '/projects', '/guardians']);
    const path = life.random.pick([
      ...others.map(({ names }) => `/students/${names.at(-2)}${part}`),
      ...others.flatMap((it) => it.certificates).map(({ id }) => `/certificates/${id}/pdf`),
      ...foreign.map(({ id }) => `/projects/${id}`),
    ]);
    if (path) expect((await person.account.get(path)).status, path).toBe(404);
  }
}

/** What holds through any merges and changes of guardians. The consent tests have the exact rule. */
function boundsOf({ answers, guardians }: Child) {
  const since = (answer) =>
    answers.slice(answers.indexOf(answer) + 1).filter(({ record }) => record === answer.record);
  const isPresent = ({ who }) => who === 'paper' || guardians.has(who);
  const mayEnd = (refusal, later) =>
    later.granted && later.about === refusal.about && [later.who, 'paper'].includes(refusal.who);
  const refusals = answers.filter(
    (it, place) =>
      !it.granted &&
      isPresent(it) &&
      !it.wasAway &&
      !answers.slice(place).some((later) => mayEnd(it, later)),
  );
  const isAllowed = answers
    .filter((it) => it.granted && it.about === PAGES && isPresent(it))
    .some((it) => since(it).every(({ granted, about }) => granted || about === PAGES));
  return {
    isRefused: refusals.some(({ about }) => about === PART),
    mayHavePage: isAllowed && refusals.length === 0,
    mustHavePage: isAllowed && answers.every(({ granted }) => granted),
  };
}

export async function checkConsent({ children, projects, coordinator, server }: Life, view: View) {
  const allowing = new Set<Child>();
  for (const child of children.filter(({ answers }) => answers.length)) {
    const shown = await coordinator.account.ok('GET', `/students/${child.id}/consents`);
    const { isRefused, mayHavePage, mustHavePage } = boundsOf(child);
    if (isRefused) expect(shown.takingPart).toBe('refused');
    if (shown.publicProjects === 'granted') allowing.add(child);
    expect([mayHavePage, mustHavePage], 'consent to pages').toContain(allowing.has(child));
    for (const guardian of child.guardians) {
      const { items } = view.repliesOf(guardian)['/me/consents'];
      expect(items.find(({ student }) => student.id === child.id)).toMatchObject({
        takingPart: { consent: shown.takingPart },
        publicProjects: { consent: shown.publicProjects },
      });
    }
  }
  for (const { publicSlug, isPublic, makers } of projects) {
    const isUp = isPublic && makers.length > 0 && makers.every((child) => allowing.has(child));
    const { status } = await fetch(`${server.url}/p/${publicSlug}`, { method: 'HEAD' });
    expect(status, 'a public page').toBe(isUp ? 200 : 404);
  }
}

export async function checkVerification({ random, children, server }: Life) {
  const certificate = random.pick(children.flatMap(({ certificates }) => certificates));
  if (!certificate) return;
  const headers = { accept: 'application/json' };
  const page = await fetch(`${server.url}/verify/${certificate.verifyCode}`, { headers });
  expect((await page.json()).status).toBe(certificate.isValid ? 'valid' : 'revoked');
}
