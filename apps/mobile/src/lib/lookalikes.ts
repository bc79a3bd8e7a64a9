import type { StudentBadge } from '@makerspace/domain/students/schemas';

const SHAPES = ['star', 'heart', 'triangle', 'moon', 'square', 'flash', 'water'] as const;
/** None is a mark's colour, and white can be seen on each. */
const COLOURS = ['#7E22CE', '#EA580C', '#111827', '#DB2777', '#0891B2'] as const;
/** The two counts share no factor, so each number below this gives another pair. */
const PAIRS = SHAPES.length * COLOURS.length;

/** What sets a child apart from classmates with the same avatar. */
export interface Tag {
  shape: (typeof SHAPES)[number];
  colour: string;
}

const TAGS = Array.from({ length: PAIRS }, (_, index) => ({
  shape: SHAPES[index % SHAPES.length] ?? SHAPES[0],
  colour: COLOURS[index % COLOURS.length] ?? COLOURS[0],
}));

/** The ID says where the search starts, so a child mostly keeps a tag when the class changes. */
function leastLike(taken: Tag[], publicCode: string): Tag {
  const start = parseInt(publicCode.slice(3), 36) % PAIRS;
  const likeness = (tag: Tag): number =>
    taken.filter((other) => other === tag).length * PAIRS +
    taken.filter(({ shape, colour }) => shape === tag.shape || colour === tag.colour).length;
  return [...TAGS.slice(start), ...TAGS.slice(0, start)].reduce((best, tag) =>
    likeness(tag) < likeness(best) ? tag : best,
  );
}

export interface Classmate extends StudentBadge {
  tag?: Tag;
}

/** Tags each child who shares an avatar with another of these. */
export function tellApart(students: StudentBadge[]): Classmate[] {
  const taken: Record<string, Tag[]> = {};
  return students.map((student) => {
    const { avatarKey, publicCode } = student;
    if (!students.some((other) => other !== student && other.avatarKey === avatarKey))
      return student;
    const tags = (taken[avatarKey] ??= []);
    const tag = leastLike(tags, publicCode);
    tags.push(tag);
    return { ...student, tag };
  });
}
