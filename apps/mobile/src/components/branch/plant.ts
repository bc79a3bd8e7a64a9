import { type Curve, headingAt, mix, type Point, pointAt } from './curve';

export const SESSIONS_PER_FLOWER = 5;

export interface Stem {
  curve: Curve;
  width: number;
  /** When it starts to grow, and for how long, on a clock that only orders the parts. */
  start: number;
  span: number;
  leafCount: number;
}

export interface Part {
  at: Point;
  angle: number;
  size: number;
}

type Shape = Pick<Stem, 'width' | 'span' | 'leafCount'> & {
  /** The curve's other three points, from where it leaves its parent. */
  path: [Point, Point, Point];
};

/** The root is at 0, 0, and up is negative. */
const TRUNK: Stem = {
  curve: [
    [0, 4],
    [-20, -60],
    [24, -104],
    [2, -178],
  ],
  width: 7.5,
  start: 0,
  span: 10,
  leafCount: 8,
};

function fork(parent: Stem, t: number, delay: number, { path, ...shape }: Shape): Stem {
  const [x, y] = pointAt(parent.curve, t);
  const from = ([dx, dy]: Point): Point => [x + dx, y + dy];
  return {
    ...shape,
    curve: [[x, y], from(path[0]), from(path[1]), from(path[2])],
    start: parent.start + parent.span * t + delay,
  };
}

// prettier-ignore
function layOutStems(): Stem[] {
  const right = fork(TRUNK, 0.19, 3.9, { path: [[8, -26], [62, -18], [84, -74]], width: 4.4, span: 5.2, leafCount: 8 });
  const left = fork(TRUNK, 0.3, 3.7, { path: [[-6, -24], [-58, -14], [-77, -66]], width: 4, span: 5, leafCount: 8 });
  return [
    TRUNK,
    right,
    left,
    fork(TRUNK, 0.56, 4.2, { path: [[10, -22], [46, -20], [54, -66]], width: 3.2, span: 4.4, leafCount: 7 }),
    fork(TRUNK, 0.64, 4.2, { path: [[-4, -16], [-42, -14], [-52, -54]], width: 3, span: 4.2, leafCount: 6 }),
    fork(right, 0.4, 6, { path: [[16, -4], [32, 12], [54, 2]], width: 2.2, span: 3.6, leafCount: 4 }),
    fork(left, 0.36, 6.2, { path: [[-16, -4], [-32, 18], [-56, 12]], width: 2.2, span: 3.6, leafCount: 4 }),
  ];
}

export const STEMS = layOutStems();

/** The same small irregularity every time, from -1 to 1. */
const wobble = (seed: number): number => Math.sin(seed * 12.9898);

/** Leaves alternate along each stem and end in one at its tip. */
function leavesOf(stem: Stem, order: number): (Part & { time: number })[] {
  return Array.from({ length: stem.leafCount }, (_, index) => {
    const share = index / (stem.leafCount - 1);
    const t = mix(stem === TRUNK ? 0.36 : 0.45, 1, share);
    const side = (index + order) % 2 ? -1 : 1;
    const seed = order * 11 + index;
    const spread = share === 1 ? 0 : mix(56, 46, share) + 7 * wobble(seed);
    return {
      at: pointAt(stem.curve, t),
      angle: headingAt(stem.curve, t) + side * spread,
      size: mix(1.02, 0.8, share) * mix(0.6, 1, Math.min(stem.width / 4.4, 1)),
      time: stem.start + stem.span * t,
    };
  });
}

/** In the order in which they open: one for each session. */
export const LEAVES = STEMS.flatMap(leavesOf).sort((a, b) => a.time - b.time);

/** As [stem, place along it, size], in the order in which they open. */
const FLOWER_PLACES = [
  [0, 0.55, 0.85],
  [1, 0.48, 0.9],
  [2, 0.62, 0.95],
  [0, 0.86, 1],
  [1, 0.85, 1],
  [3, 0.64, 0.9],
  [4, 0.72, 0.85],
  [5, 0.7, 0.7],
  [6, 0.72, 0.75],
] as const;

export const FLOWERS: Part[] = FLOWER_PLACES.map(([stem, t, size], index) => ({
  at: pointAt((STEMS[stem] ?? TRUNK).curve, t),
  angle: 36 * wobble(index),
  size,
}));

/** The number of sessions at which the drawing is complete. */
export const FULL_GROWTH = LEAVES.length;
