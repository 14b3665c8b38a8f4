// Draws the app's icon, a ledger with the naira sign on its cover, in every size that the stores and the web ask for.
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { launchOptions } from '../e2e/support/chromium';

const NAVY = '#052B52';
const BLUE = '#0B5FFF';
const SKY = '#7FB0FF';
const WHITE = '#FFFFFF';

const nairaSign = (colour: string): string =>
  `<g fill="none" stroke="${colour}" stroke-linecap="round" stroke-linejoin="round">
    <path d="M44.5 58V30L63.5 58V30" stroke-width="4.6"/><path d="M39 40.5H69M39 47.5H69" stroke-width="2.8"/></g>`;
const cover = (colour: string): string =>
  `<path d="M31 16H72a6 6 0 0 1 6 6V84H31a9 9 0 0 1-9-9V25a9 9 0 0 1 9-9Z" fill="${colour}"/>`;
const pages = (colour: string): string =>
  `<path d="M31.5 71H78V80H31.5a4.5 4.5 0 0 1 0-9Z" fill="${colour}"/>`;
const spine = (colour: string): string => `<path d="M31 16V71" stroke="${colour}" stroke-width="1.6"/>`;

const LEDGER = cover(BLUE) + pages(WHITE) + spine(SKY) + nairaSign(WHITE);
// Android tints this one itself, so only its outline counts.
const STENCIL = `<mask id="cut">${cover(WHITE)}${pages('#000')}${spine('#000')}${nairaSign('#000')}</mask>
  <rect width="100" height="100" fill="${WHITE}" mask="url(#cut)"/>`;

const ground = (radius: number): string => `<rect width="100" height="100" rx="${radius}" fill="${NAVY}"/>`;
const scaled = (art: string, by: number): string =>
  `<g transform="translate(50 50) scale(${by}) translate(-50 -50)">${art}</g>`;

// Launchers and splash screens crop to a circle, so those pictures keep to the middle.
const PICTURES: [path: string, pixels: number, art: string][] = [
  ['assets/icon.png', 1024, ground(0) + scaled(LEDGER, 0.95)],
  ['assets/adaptive-icon.png', 1024, scaled(LEDGER, 0.66)],
  ['assets/monochrome-icon.png', 1024, scaled(STENCIL, 0.66)],
  ['assets/splash-icon.png', 1024, scaled(LEDGER, 0.9)],
  ['public/icons/icon-192.png', 192, ground(22) + LEDGER],
  ['public/icons/icon-512.png', 512, ground(22) + LEDGER],
  ['public/icons/maskable-512.png', 512, ground(0) + scaled(LEDGER, 0.85)],
];

async function draw(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  for (const [path, pixels, art] of PICTURES) {
    const page = await browser.newPage({ viewport: { width: pixels, height: pixels } });
    await page.setContent(
      `<body style="margin:0"><svg style="display:block" viewBox="0 0 100 100">${art}</svg>`,
    );
    await page.screenshot({ path: join(__dirname, '..', path), omitBackground: true });
  }
  await browser.close();
}

void draw();
