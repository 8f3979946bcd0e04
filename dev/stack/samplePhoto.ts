import { encode } from 'jpeg-js';

type Color = [red: number, green: number, blue: number];

const RIDGE_COUNT = 4;
const SUN_COLOR: Color = [255, 246, 214];
const GROUND_COLOR: Color = [16, 38, 48];
/** Noise gives the file the size of a real photo: about 3 MB at 12 megapixels. */
const NOISE_AMPLITUDE = 14;

function mixColors(first: Color, second: Color, fraction: number): Color {
  return [
    first[0] + (second[0] - first[0]) * fraction,
    first[1] + (second[1] - first[1]) * fraction,
    first[2] + (second[2] - first[2]) * fraction,
  ];
}

/** Coordinates are fractions of the image's height. */
function getRidgeY(seed: number, ridgeIndex: number, x: number): number {
  const phase = seed * 2.3 + ridgeIndex * 1.9;
  return 0.5 + ridgeIndex * 0.11 + 0.05 * Math.sin(x * 5 + phase) + 0.02 * Math.sin(x * 13 - phase);
}

/** Draws a 4:3 landscape as a JPEG. `seed` selects its colours and its shapes. */
export function generateSamplePhoto(seed: number, width = 1200): Buffer {
  const height = Math.round(width * 0.75);
  const zenithColor: Color = [70 + 50 * Math.sin(seed), 120 + 40 * Math.cos(seed * 2), 200];
  const horizonColor: Color = [250, 190 + 40 * Math.sin(seed * 3), 160 + 50 * Math.cos(seed)];
  const sunX = 0.66 + 0.4 * Math.sin(seed * 5);
  const ridgeColors = Array.from({ length: RIDGE_COUNT }, (_, index) =>
    mixColors(zenithColor, GROUND_COLOR, (index + 1) / RIDGE_COUNT),
  );
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let column = 0; column < width; column++) {
    const x = column / height;
    const ridgeYs = ridgeColors.map((_, index) => getRidgeY(seed, index, x));
    for (let row = 0; row < height; row++) {
      const y = row / height;
      const isSun = (x - sunX) ** 2 + (y - 0.3) ** 2 < 0.07 ** 2;
      const [red, green, blue] =
        ridgeColors.findLast((_, index) => y > (ridgeYs[index] ?? 1)) ??
        (isSun ? SUN_COLOR : mixColors(zenithColor, horizonColor, y / 0.6));
      const noise = (Math.random() - 0.5) * NOISE_AMPLITUDE;
      const offset = (row * width + column) * 4;
      pixels[offset] = red + noise;
      pixels[offset + 1] = green + noise;
      pixels[offset + 2] = blue + noise;
    }
  }
  return encode({ width, height, data: pixels }, 90).data;
}
