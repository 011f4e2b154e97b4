export const SCENE_WIDTH = 390;
export const SKY_HEIGHT = 420;
/** The shore's paths stand on y = SHORE_HEIGHT. */
export const SHORE_HEIGHT = 72;

/** Returns a repeatable value in [0, 1) for the pair of integers. */
function getNoise(index: number, seed: number): number {
  const value = Math.sin(index * 127.1 + seed * 311.7) * 43758.5453;
  return value - Math.floor(value);
}

/** Titles and numerals stand in this part of the sky, where a star would read as punctuation. */
function isInTextArea(x: number, y: number): boolean {
  return Math.abs(x - SCENE_WIDTH / 2) < 115 && y > 150;
}

function buildStarsPath(count: number, radius: number, seed: number): string {
  return Array.from({length: count}, (_, index) => {
    const x = Math.round(getNoise(index, seed) * SCENE_WIDTH);
    // The exponent thins the stars toward the horizon.
    const y = Math.round(getNoise(index, seed + 1) ** 1.4 * SKY_HEIGHT * 0.8);
    if (isInTextArea(x, y)) {
      return '';
    }
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  }).join('');
}

/** One side of a pine as [half-width, height] fractions, from the ground to the tip. */
const PINE_PROFILE = [
  [0.2, 0],
  [0.2, 0.14],
  [0.11, 0.38],
  [0.16, 0.36],
  [0.06, 0.64],
  [0.1, 0.62],
  [0, 1],
] as const;

function buildPinePath(x: number, height: number): string {
  const [left, right] = [-1, 1].map(direction =>
    PINE_PROFILE.map(
      ([halfWidth, level]) =>
        `${(x + direction * halfWidth * height).toFixed(1)} ${(SHORE_HEIGHT - level * height).toFixed(1)}`,
    ),
  ) as [string[], string[]];
  return `M${[...left, ...right.reverse()].join('L')}Z`;
}

/** Pines that shrink from `outerX`, at the screen's edge, to `innerX`. */
function buildForestPath(
  outerX: number,
  innerX: number,
  count: number,
  maxHeight: number,
): string {
  return Array.from({length: count}, (_, index) => {
    const fraction = (index / (count - 1)) ** 0.85;
    const variation = 0.7 + 0.3 * getNoise(index, count);
    return buildPinePath(
      outerX + (innerX - outerX) * fraction,
      maxHeight * (1 - 0.78 * fraction) * variation,
    );
  }).join('');
}

export const FAINT_STARS_PATH = buildStarsPath(54, 0.65, 1);
export const BRIGHT_STARS_PATH = buildStarsPath(13, 1.1, 7);
export const FAR_HILLS_PATH =
  'M0 44C50 44 80 30 124 33S196 50 236 42S330 30 390 36V72H0Z';
export const HILLS_PATH =
  'M0 34C22 22 44 18 66 19C116 21 150 56 200 56S288 14 336 14C358 14 376 21 390 29V72H0Z';
export const PINES_PATH =
  buildForestPath(0, 150, 23, 60) + buildForestPath(SCENE_WIDTH, 296, 14, 54);
export const NEAR_RIPPLES_PATH = 'M146 8H256M156 15H240M170 22H232';
export const FAR_RIPPLES_PATH = 'M162 30H224M180 38H230M178 47H212M192 57H214';
