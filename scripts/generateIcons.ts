// Renders the Footfall mark to every image in assets/. The mark is a shoe print whose heel is a
// beat: rings spread from it and cut the tread.
import path from 'node:path';

import { launchChromium } from './chromium';

interface ImageSpecification {
  fileName: string;
  sizePx: number;
  /** The sole's length as a fraction of `sizePx`. */
  scale: number;
  color: string;
  /** Omitted for a transparent image. */
  backgroundColor?: string;
}

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');
const BLACK = '#000000';
const WHITE = '#FFFFFF';

// The geometry is in SVG units. The sole points upwards and is centred on the origin.
const SOLE_LENGTH = 100;
const SOLE_PATH = [
  'M -4 -50',
  'C 12 -50 23 -34 23 -16',
  'C 23 0 17 14 17 34',
  'A 16 16 0 0 1 -15 34',
  'C -15 24 -11 19 -11 10',
  'C -11 -1 -23 -6 -23 -23',
  'C -23 -38 -16 -50 -4 -50',
  'Z',
].join(' ');
const HEEL = { x: 1, y: 34, radius: 16 };
const RING_COUNT = 4;
const RING_WIDTH = 5.5;
const RING_SPACING = 16.5;
const ROTATION_DEGREES = 26;

const IMAGES: ImageSpecification[] = [
  { fileName: 'icon.png', sizePx: 1024, scale: 0.72, color: WHITE, backgroundColor: BLACK },
  // The foreground and monochrome layer. Launchers can mask all but a circle of 66/108 of its size.
  { fileName: 'adaptive-icon.png', sizePx: 1024, scale: 0.5, color: WHITE },
  { fileName: 'notification-icon.png', sizePx: 96, scale: 0.96, color: WHITE },
  { fileName: 'splash-light.png', sizePx: 512, scale: 1, color: BLACK },
  { fileName: 'splash-dark.png', sizePx: 512, scale: 1, color: WHITE },
  { fileName: 'mark.png', sizePx: 384, scale: 1, color: BLACK },
];

function createSvg({ sizePx, scale, color, backgroundColor }: ImageSpecification): string {
  const viewSize = SOLE_LENGTH / scale;
  const viewBox = [-viewSize / 2, -viewSize / 2, viewSize, viewSize].join(' ');
  const rings = Array.from({ length: RING_COUNT }, (_, index) => {
    const radius = HEEL.radius + RING_WIDTH / 2 + index * RING_SPACING;
    return `<circle cx="${HEEL.x}" cy="${HEEL.y}" r="${radius}" />`;
  });
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}"
         style="display: block; background: ${backgroundColor ?? 'none'}">
      <mask id="tread">
        <circle r="${SOLE_LENGTH}" fill="white" />
        <g fill="none" stroke="black" stroke-width="${RING_WIDTH}">${rings.join('')}</g>
      </mask>
      <path d="${SOLE_PATH}" fill="${color}" mask="url(#tread)"
            transform="rotate(${ROTATION_DEGREES})" />
    </svg>`;
}

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(`<body style="margin: 0">${createSvg(image)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, image.fileName),
        omitBackground: image.backgroundColor === undefined,
      });
      console.log(`Wrote assets/${image.fileName}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
