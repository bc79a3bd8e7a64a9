import { brand, LOGO_SHAPES } from '@makerspace/domain/brand';

/** The certificate's ornament, in millimetres on a landscape A4 sheet. */
const [WIDTH, HEIGHT] = [297, 210];
const MEDAL = { x: WIDTH / 2, y: 59 };

/** Home printers cannot reach the edge, and a frame's mount hides it. */
const BAND = { inset: 8, width: 6.5 };

const { teal, amber } = brand;

type Point = [x: number, y: number];

const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

const at = ([x, y]: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

function step([x, y]: Point, degrees: number, distance: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y + distance * Math.sin(radians)];
}

/** A leaf or petal that grows from `base` in a direction. */
function leaf(base: Point, degrees: number, length: number, girth = 0.42): string {
  const middle = step(base, degrees, length * 0.45);
  const side = (turn: number): string => at(step(middle, degrees + turn, length * girth));
  return `M${at(base)}Q${side(90)} ${at(step(base, degrees, length))}Q${side(-90)} ${at(base)}`;
}

/** Shapes of one colour share a path, which keeps the PDF small and quick to write. */
const fill = (colour: string, shapes: string[]): string =>
  `<path fill="${colour}" d="${shapes.join('')}"/>`;

const stroke = (colour: string, width: number, path: string, extra = ''): string =>
  `<path fill="none" stroke="${colour}" stroke-width="${width}" d="${path}" ${extra}/>`;

const disc = ([x, y]: Point, radius: number, colour: string): string =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${colour}"/>`;

const outline = (inset: number): string =>
  `M${inset} ${inset}H${WIDTH - inset}V${HEIGHT - inset}H${inset}Z`;

function flower(centre: Point, petals: number, length: number, turn = 0, girth?: number): string[] {
  return times(petals, (index) => leaf(centre, ((index + turn) * 360) / petals, length, girth));
}

function frame(): string {
  const middle = BAND.inset + BAND.width / 2;
  const inner = BAND.inset + BAND.width;
  const corners: Point[] = [
    [middle, middle],
    [WIDTH - middle, middle],
    [WIDTH - middle, HEIGHT - middle],
    [middle, HEIGHT - middle],
  ];
  const beads = 'stroke-linecap="round" stroke-dasharray="0 3.05"';
  return [
    stroke(teal[500], BAND.width, outline(middle)),
    stroke(teal[200], 0.2, outline(middle - 2) + outline(middle + 2)),
    stroke(amber.border, 1.15, outline(middle), beads),
    stroke(amber.main, 0.6, outline(inner + 1.6)),
    stroke(teal[100], 0.25, outline(inner + 3)),
    ...corners.map(([x, y]) => fill(teal[700], [`M${x - 5} ${y - 5}h10v10h-10Z`])),
    fill(
      amber.main,
      corners.flatMap((corner) => flower(corner, 4, 5.6, 0.5)),
    ),
    fill(
      amber.tint,
      corners.flatMap((corner) => flower(corner, 4, 3.9)),
    ),
  ].join('');
}

/** The home screen's growing branch, on one side of the medal. */
function branch(): string {
  const stem = (along: number): Point => [
    MEDAL.x + 17 + along * 52,
    MEDAL.y + 5 + 4.5 * Math.sin(along * 3.6) - along * 5,
  ];
  const leaves = (turn: number, offset: number): string[] =>
    times(6, (index) => {
      const along = 0.13 + (index + offset) * 0.145;
      return leaf(stem(along), 12 - along * 38 + turn, 11 - along * 4.5);
    });
  return [
    stroke(teal[600], 0.5, `M${times(21, (index) => at(stem(index / 20))).join('L')}`),
    fill(teal[500], leaves(-44, 0)),
    fill(teal[200], leaves(44, 0.4)),
    fill(amber.main, [leaf(stem(0.99), -22, 7)]),
  ].join('');
}

/** A lotus, whose heart the template fills with the child's avatar. */
function medal(): string {
  const centre: Point = [MEDAL.x, MEDAL.y];
  const petals = (turn: number, length: number): string[] =>
    times(20, (index) => {
      const degrees = (index + turn) * 18;
      return leaf(step(centre, degrees, 10), degrees, length, 0.5);
    });
  return [
    fill(amber.border, petals(0.5, 11)),
    fill(amber.main, petals(0, 10)),
    disc(centre, 15.6, brand.card),
    disc(centre, 14.9, teal[500]),
    disc(centre, 14.1, brand.card),
  ].join('');
}

function emblem(): string {
  return `${branch()}<g transform="matrix(-1 0 0 1 ${WIDTH} 0)">${branch()}</g>${medal()}`;
}

export function artworkSvg(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}">${frame()}${emblem()}</svg>`;
}

/** The picture in a link preview: the medal and its branches, around the product's mark. */
export function previewSvg(): string {
  const [left, top] = [MEDAL.x - 84, MEDAL.y - 44.1];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="630" viewBox="${left} ${top} 168 88.2">
    ${fill(amber.tint, [outline(0)])}${emblem()}${disc([MEDAL.x, MEDAL.y], 13.5, teal[500])}
    <g transform="translate(${MEDAL.x - 11.2} ${MEDAL.y - 11.4}) scale(.35)">${LOGO_SHAPES}</g></svg>`;
}
