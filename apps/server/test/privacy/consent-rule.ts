export const GUARDIANS = ['mother', 'father'];
export const [PART, PAGES] = ['taking-part', 'public-projects'];

/** The rule, stated over the whole history and with none of the product's code. */
export function ruling(history) {
  const guardiansAt = (time: number) =>
    GUARDIANS.filter((who) => !history.slice(0, time).some((it) => it.who === who && it.leaves));
  const guardians = guardiansAt(history.length);
  const answers = history.map((act, time) => ({ ...act, time })).filter((act) => act.about);
  const after = ({ time }, about) => answers.filter((it) => it.time > time && it.about === about);

  function stands(refusal) {
    const agreements = after(refusal, refusal.about).filter((it) => it.granted);
    return !agreements.some(({ who, time }) => {
      if (who === refusal.who) return true;
      if (refusal.who !== 'paper') return !guardiansAt(time).includes(refusal.who);
      const agreed = agreements.filter((it) => it.time <= time).map((it) => it.who);
      return guardiansAt(time).every((each) => agreed.includes(each));
    });
  }
  const refusals = answers.filter((it) => !it.granted && stands(it));
  const allowsPages = answers.some(
    (it) =>
      it.about === PAGES &&
      it.granted &&
      guardians.includes(it.who) &&
      after(it, PART).every((later) => later.granted),
  );
  const refusers = refusals.filter(({ about }) => about === PART).map(({ who }) => who);
  const isBlockedByLeaver = refusers.some((who) => ![...guardians, 'paper'].includes(who));
  return {
    guardians,
    isRefused: refusers.length > 0,
    hasPage: allowsPages && refusals.length === 0,
    askedAgain: isBlockedByLeaver ? guardians.filter((who) => !refusers.includes(who)) : [],
  };
}

export const yes = (who: string, about = PART) => ({ who, about, granted: true });
export const no = (who: string, about = PART) => ({ who, about, granted: false });
export const unlinked = (who: string) => ({ who, leaves: 'is unlinked' });
