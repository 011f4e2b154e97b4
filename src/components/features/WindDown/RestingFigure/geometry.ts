import type {BodyRegion} from '../../../../domain/windDown/script';

type Point = readonly [x: number, y: number];

/** An ellipse in figure units. */
interface Area {
  x: number;
  y: number;
  radiusX: number;
  radiusY: number;
}

/** The figure is 400 units tall, with x = 0 on its centre line, in a square of `VIEW_SIZE`. */
export const VIEW_SIZE = 470;
export const VIEW_LEFT = -VIEW_SIZE / 2;
export const VIEW_TOP = -42;
export const VIEW_BOX = `${VIEW_LEFT} ${VIEW_TOP} ${VIEW_SIZE} ${VIEW_SIZE}`;

// prettier-ignore
const RIGHT_OUTLINE: Point[] = [
  // Head, neck and shoulder
  [12, 7], [18.5, 17], [19, 31], [15, 44], [10, 52], [10, 61], [17, 68], [30, 73], [42, 79],
  // Arm and hand
  [49, 92], [53, 114], [59, 141], [67, 163], [74, 189], [78, 204], [85, 215], [88, 230],
  [84, 240], [77, 236], [71, 223], [69, 209], [60, 188], [50, 165], [42, 140], [36, 118],
  // Waist and hip
  [33, 117], [30, 138], [29, 156], [33, 178], [38, 202], [39.5, 230],
  // Leg and foot
  [37, 264], [35.5, 290], [38, 316], [36, 344], [34, 367], [38, 378], [46, 389], [43, 397],
  [32, 395], [23, 384], [22, 368], [18, 342], [15, 316], [14.5, 292], [9, 260], [3.5, 226],
];

/** A closed Catmull-Rom spline through `points`. */
function createSmoothPath(points: Point[]): string {
  const segments = points.map(([x, y], index) => {
    const getPoint = (offset: number): Point =>
      points.at((index + offset) % points.length) ?? [x, y];
    const [previousX, previousY] = getPoint(-1);
    const [nextX, nextY] = getPoint(1);
    const [afterX, afterY] = getPoint(2);
    const curve = [
      x + (nextX - previousX) / 6,
      y + (nextY - previousY) / 6,
      nextX - (afterX - x) / 6,
      nextY - (afterY - y) / 6,
      nextX,
      nextY,
    ];
    return `C${curve.map(value => value.toFixed(1)).join(' ')}`;
  });
  return `M${points[0]?.join(' ')}${segments.join('')}Z`;
}

export const BODY_PATH = createSmoothPath([
  [0, 4],
  ...RIGHT_OUTLINE,
  [0, 214],
  ...RIGHT_OUTLINE.map(([x, y]): Point => [-x, y]).reverse(),
]);

export const PILLOW_PATH =
  'M-54 -4Q0 -14 54 -4Q62 -3 61 5Q57 28 61 52Q62 60 54 61Q0 70 -54 61Q-62 60 -61 52Q-57 28 -61 5Q-62 -3 -54 -4Z';

/** Shallow arcs across the figure, like the ripples on the lake. */
export const CONTOURS_PATH = Array.from(
  {length: 58},
  (_, index) => `M-90 ${index * 7 - 14}q90 30 180 0`,
).join('');

/** Returns one area on the centre line, or a mirrored pair when `x` is not 0. */
function createAreas(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): Area[] {
  return (x === 0 ? [0] : [-x, x]).map(areaX => ({
    x: areaX,
    y,
    radiusX,
    radiusY,
  }));
}

export const REGION_AREAS: Record<BodyRegion, Area[]> = {
  feet: createAreas(33, 386, 30, 32),
  calves: createAreas(27, 330, 28, 54),
  knees: createAreas(25, 292, 26, 28),
  thighs: createAreas(23, 256, 30, 56),
  hips: createAreas(32, 196, 26, 38),
  belly: createAreas(0, 160, 42, 38),
  back: createAreas(0, 128, 36, 72),
  chest: createAreas(0, 106, 46, 40),
  hands: createAreas(79, 224, 30, 34),
  arms: createAreas(56, 150, 28, 66),
  shoulders: createAreas(30, 80, 36, 30),
  jaw: createAreas(0, 44, 30, 22),
  eyes: createAreas(0, 22, 32, 24),
  wholeBody: createAreas(0, 200, 150, 270),
};
