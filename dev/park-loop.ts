import { applyOffset, getDistanceM, type Offset } from '@/lib/domain/tracking/geometry';
import type { Coordinate } from '@/types/run';

interface LoopShape {
  center: Coordinate;
  radiusM: number;
  altitudeM: number;
  /** The amplitude and phase of the 2nd, 3rd and later harmonics of the radius. */
  harmonics: [number, number][];
}

// Invented paths at Ibirapuera, Villa-Lobos, Aclimação and the Cidade Universitária.
const LOOP_SHAPES: LoopShape[] = [
  {
    center: { lat: -23.5874, lng: -46.6576 },
    radiusM: 400,
    altitudeM: 755,
    harmonics: [
      [0.26, 1.1],
      [0.08, 2.2],
      [0.08, 0.4],
      [0.04, 1.9],
      [0.02, 0.2],
    ],
  },
  {
    center: { lat: -23.5465, lng: -46.7246 },
    radiusM: 330,
    altitudeM: 725,
    harmonics: [
      [0.22, 2.4],
      [0.14, 0.7],
      [0.03, 1.5],
      [0.05, 3],
      [0.01, 1],
    ],
  },
  {
    center: { lat: -23.5741, lng: -46.6291 },
    radiusM: 150,
    altitudeM: 760,
    harmonics: [
      [0.24, 1.9],
      [0.12, 4.1],
      [0.05, 2.6],
    ],
  },
  {
    center: { lat: -23.5595, lng: -46.7275 },
    radiusM: 720,
    altitudeM: 740,
    harmonics: [
      [0.3, 2],
      [0.06, 5],
      [0.09, 1.2],
      [0.03, 0.3],
      [0.03, 2.8],
      [0.015, 4],
    ],
  },
];

const VERTEX_COUNT = 720;
const HILL_HEIGHT_M = 6;

interface Loop extends LoopShape {
  /** The last vertex repeats the first. */
  vertices: (Offset & { distanceM: number })[];
}

function createLoop(shape: LoopShape): Loop {
  const vertices: Loop['vertices'] = [];
  for (let index = 0; index <= VERTEX_COUNT; index += 1) {
    const angle = (2 * Math.PI * index) / VERTEX_COUNT + Math.PI;
    const scale = shape.harmonics.reduce(
      (sum, [amplitude, phase], order) => sum + amplitude * Math.sin((order + 2) * angle + phase),
      1,
    );
    const radiusM = shape.radiusM * scale;
    const offset = { eastM: radiusM * Math.cos(angle), northM: -radiusM * Math.sin(angle) };
    const previous = vertices.at(-1);
    const distanceM = previous ? previous.distanceM + getDistanceM(previous, offset) : 0;
    vertices.push({ ...offset, distanceM });
  }
  return { ...shape, vertices };
}

const LOOPS = LOOP_SHAPES.map(createLoop);

/** The position after `distanceM` on a closed loop. Both arguments wrap around. */
export function getLoopPosition(
  loopIndex: number,
  distanceM: number,
): Coordinate & { altitudeM: number } {
  const loop = LOOPS[loopIndex % LOOPS.length];
  const lengthM = loop?.vertices.at(-1)?.distanceM ?? 0;
  const lapDistanceM = distanceM % lengthM;
  const index = loop?.vertices.findIndex((vertex) => vertex.distanceM > lapDistanceM) ?? 0;
  const [from, to] = [loop?.vertices[index - 1], loop?.vertices[index]];
  if (!loop || !from || !to) {
    throw new RangeError(`loopIndex ${loopIndex} and distanceM ${distanceM} must be non-negative.`);
  }
  const fraction = (lapDistanceM - from.distanceM) / (to.distanceM - from.distanceM);
  return {
    ...applyOffset(loop.center, {
      eastM: from.eastM + fraction * (to.eastM - from.eastM),
      northM: from.northM + fraction * (to.northM - from.northM),
    }),
    altitudeM: loop.altitudeM + HILL_HEIGHT_M * Math.sin((2 * Math.PI * lapDistanceM) / lengthM),
  };
}
