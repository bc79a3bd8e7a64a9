import { tellApart } from '../lookalikes';

const children = (count: number, avatarKey: string) =>
  Array.from({ length: count }, (_, index) => ({
    id: `${avatarKey}-${index}`,
    publicCode: `DS-${(2_000_000 + index * 7919).toString(36).toUpperCase()}`,
    avatarKey,
  }));
const kinds = (values: unknown[]) => new Set(values).size;

test('up to five with one avatar differ in both colour and shape, and one alone has no tag', () => {
  const [alone, ...alike] = tellApart([...children(1, 'owl'), ...children(5, 'rocket')]);
  expect(alone?.tag).toBeUndefined();
  expect(kinds(alike.map(({ tag }) => tag?.colour))).toBe(5);
  expect(kinds(alike.map(({ tag }) => tag?.shape))).toBe(5);
});

test('a whole class of 35 with one avatar is told apart', () => {
  expect(kinds(tellApart(children(35, 'rocket')).map(({ tag }) => JSON.stringify(tag)))).toBe(35);
});
