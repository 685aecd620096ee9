import { useId } from 'react';

const TILE_SIZE = 560;
const LAND_COLOR = '#ECEFEA';
const PARK_COLOR = '#D5EBC3';
const ROAD_EDGE_COLOR = '#DADED8';
const MAIN_ROADS =
  'M150 0V120L190 300L150 440V560M430 0V560M0 190H560M0 470H150L300 420L430 470H560';
const STREETS = [
  ...[30, 70, 110, 230, 280, 330, 380, 475, 520].map((x) => `M${x} 0V560`),
  ...[25, 80, 135, 245, 300, 355, 410, 520].map((y) => `M0 ${y}H560`),
].join('');

/** An invented, repeating street pattern, shifted by `x` and `y` pixels. */
export function MapStreets({ x, y }: { x: number; y: number }) {
  const patternId = useId();

  return (
    <svg aria-hidden width="100%" height="100%" style={{ position: 'absolute' }}>
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${x} ${y}) rotate(7)`}
      >
        <rect width={TILE_SIZE} height={TILE_SIZE} fill={LAND_COLOR} />
        <path d={STREETS} stroke="white" strokeWidth={3.5} />
        <g fill={PARK_COLOR}>
          <rect x={234} y={29} width={190} height={155} rx={6} />
          <rect x={34} y={304} width={72} height={102} rx={6} />
          <rect x={479} y={359} width={81} height={47} rx={6} />
          <rect x={284} y={249} width={42} height={47} rx={6} />
        </g>
        <rect
          x={275}
          y={62}
          width={108}
          height={88}
          rx={44}
          fill="none"
          stroke={LAND_COLOR}
          strokeWidth={6}
        />
        <g fill="none" strokeLinejoin="round">
          <path d={MAIN_ROADS} stroke={ROAD_EDGE_COLOR} strokeWidth={11} />
          <path d={MAIN_ROADS} stroke="white" strokeWidth={9} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
