import { memo, type ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { FRAME, growthAt } from './growth';
import type { Part } from './plant';

const BARK = '#F3DFB4';
const BUD = '#E3F7B5';

/** A leaf's lit half and its shaded half. */
const GREENS = [
  ['#A9E8B0', '#6FCB94'],
  ['#5FD0A5', '#36B08F'],
  ['#D3F0A4', '#9BD888'],
] as const;

const PETAL_ANGLES = [0, 72, 144, 216, 288];

function placing({ at: [x, y], angle, size }: Part): string {
  return `translate(${x.toFixed(1)} ${y.toFixed(1)}) rotate(${angle.toFixed(0)}) scale(${size.toFixed(2)})`;
}

// Parts take their place as text, so that only those that are changing are drawn again.
const Leaf = memo(function Leaf(props: { place: string; index: number }): ReactElement {
  const [lit, shaded] = GREENS[props.index % GREENS.length] ?? GREENS[0];
  return (
    <G testID="leaf" transform={props.place}>
      <Path d="M-.5 0v-3C-9.5-8-9.5-21 1.5-31 9.5-20 8.5-8 .5-3V0z" fill={shaded} />
      <Path d="M0-3C-9.5-8-9.5-21 1.5-31-.5-22-.8-12 0-3z" fill={lit} />
    </G>
  );
});

/** An araliya, the temple flower: five white petals that wheel around a golden heart. */
const Flower = memo(function Flower({ place }: { place: string }): ReactElement {
  return (
    <G testID="flower" transform={place}>
      {PETAL_ANGLES.map((angle) => (
        <G key={angle} transform={`rotate(${angle})`}>
          <Path
            d="M0 0C-6-3-7-10-1-14 6-13 7-5 0 0z"
            fill="#FFFDF7"
            stroke="#F2D9B0"
            strokeWidth={0.4}
          />
          <Path d="M0 0C-3.2-1.8-3.6-5-1.4-8 2-7 3.4-3 0 0z" fill="#FFC94D" />
        </G>
      ))}
      <Circle r={1.5} fill="#FF8F00" />
    </G>
  );
});

/** It fills its parent, which should have the frame's proportions. */
export function BranchDrawing({ sessions }: { sessions: number }): ReactElement {
  const { zoom, stems, buds, leaves, flowers } = growthAt(sessions);
  const { width, height } = FRAME;
  return (
    <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height} ${width} ${height}`}>
      <G transform={`scale(${zoom.toFixed(3)})`}>
        {leaves.map((leaf, index) => (
          <Leaf key={index} index={index} place={placing(leaf)} />
        ))}
        {stems.map((outline, index) => (
          <Path key={index} d={outline} fill={BARK} />
        ))}
        {buds.map((bud, index) => (
          <Path
            key={index}
            transform={placing(bud)}
            d="M0 1C-6-1-9-6-8-11-3-10-.5-6 0-2 0-8 3-13 8-14 9-7 6-1 0 1z"
            fill={BUD}
          />
        ))}
        {flowers.map((flower, index) => (
          <Flower key={index} place={placing(flower)} />
        ))}
      </G>
    </Svg>
  );
}
