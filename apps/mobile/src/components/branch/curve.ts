export type Point = readonly [x: number, y: number];

/** A cubic Bézier curve. */
export type Curve = readonly [Point, Point, Point, Point];

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

export function clamp(share: number): number {
  return Math.min(Math.max(share, 0), 1);
}

export function pointAt([a, b, c, d]: Curve, t: number): Point {
  const u = 1 - t;
  const along = (axis: 0 | 1): number =>
    u ** 3 * a[axis] + 3 * u * u * t * b[axis] + 3 * u * t * t * c[axis] + t ** 3 * d[axis];
  return [along(0), along(1)];
}

/** The curve's direction, in degrees clockwise from straight up. */
export function headingAt(curve: Curve, t: number): number {
  const [x, y] = pointAt(curve, t);
  const [nextX, nextY] = pointAt(curve, t + 0.01);
  return (Math.atan2(nextX - x, y - nextY) * 180) / Math.PI;
}

const OUTLINE_STEPS = 24;

/** The outline of the curve up to `reach`, narrowing from `width` to a fine tip. */
export function taperedPath(curve: Curve, reach: number, width: number): string {
  const edge = (side: number): string[] =>
    Array.from({ length: OUTLINE_STEPS + 1 }, (_, step) => {
      const share = step / OUTLINE_STEPS;
      const [x, y] = pointAt(curve, share * reach);
      const turn = (headingAt(curve, share * reach) * Math.PI) / 180;
      const half = side * mix(width / 2, 0.45, share ** 0.8);
      return `${(x + half * Math.cos(turn)).toFixed(2)} ${(y + half * Math.sin(turn)).toFixed(2)}`;
    });
  return `M${[...edge(-1), ...edge(1).reverse()].join('L')}Z`;
}
