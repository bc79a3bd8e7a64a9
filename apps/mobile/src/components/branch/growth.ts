import { clamp, headingAt, mix, pointAt, taperedPath } from './curve';
import { FLOWERS, FULL_GROWTH, LEAVES, type Part, SESSIONS_PER_FLOWER, STEMS } from './plant';

/** The drawing's box. The root is at the middle of its lower edge. */
export const FRAME = { width: 220, height: 216 };

const LEAF_ROOM = 23;
const SEEDLING_TIME = 2;
/** Tips run ahead of the newest leaf, so that their buds stand clear of it. */
const TIP_LEAD = 0.7;

export interface Growth {
  /** A young plant is drawn from closer up, so that it never looks lost in its frame. */
  zoom: number;
  stems: string[];
  /** One at the tip of each stem until its last leaf opens. */
  buds: Part[];
  leaves: Part[];
  flowers: Part[];
}

function timeAt(sessions: number): number {
  const timeOf = (count: number): number =>
    LEAVES[Math.min(count, FULL_GROWTH) - 1]?.time ?? SEEDLING_TIME;
  const whole = Math.floor(sessions);
  return mix(timeOf(whole), timeOf(whole + 1), sessions - whole);
}

/** The plant after a number of sessions, which is fractional while it is being animated. */
export function growthAt(sessions: number): Growth {
  const time = timeAt(sessions) + TIP_LEAD;
  const started = STEMS.filter((stem) => time > stem.start).map((stem) => {
    const reach = clamp((time - stem.start) / stem.span);
    const untilLastLeaf = stem.start + stem.span + TIP_LEAD - time;
    return { ...stem, reach, untilLastLeaf, tip: pointAt(stem.curve, reach) };
  });
  const maturity = clamp(sessions / FULL_GROWTH);
  const youth = mix(1.4, 1, clamp(sessions / 16));
  const height = Math.max(...started.map(({ tip }) => -tip[1])) + LEAF_ROOM;
  const halfWidth = Math.max(...started.map(({ tip }) => Math.abs(tip[0]))) + LEAF_ROOM;

  return {
    zoom: Math.min(
      (FRAME.height * mix(0.5, 0.97, 1 - (1 - maturity) ** 4)) / height,
      FRAME.width / 2 / halfWidth,
    ),
    stems: started.map(({ curve, reach, width }) =>
      taperedPath(curve, reach, width * mix(0.25, 1, reach)),
    ),
    buds: started
      .filter(({ untilLastLeaf }) => untilLastLeaf > 0.001)
      .map(({ curve, reach, tip, untilLastLeaf }) => ({
        at: tip,
        angle: headingAt(curve, reach),
        size: 0.8 * youth ** 2 * clamp(reach * 4) * clamp(untilLastLeaf * 10),
      })),
    leaves: LEAVES.slice(0, Math.ceil(sessions)).map((leaf, index) => ({
      ...leaf,
      // The newest leaves are whole but young, and fill out over the next few sessions.
      size:
        leaf.size *
        youth *
        clamp(sessions - index) *
        mix(0.72, 1, clamp((sessions - index - 1) / 3)),
    })),
    flowers: FLOWERS.map((flower, index) => ({
      ...flower,
      size: flower.size * youth * clamp(sessions + 1 - (index + 1) * SESSIONS_PER_FLOWER),
    })).filter(({ size }) => size > 0),
  };
}
