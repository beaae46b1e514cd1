// Renders the app's icons from assets/brand/mark.svg with Chromium.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { launchOptions } from '../../e2e/support/browser.mjs';

const brandFile = (name) => fileURLToPath(new URL(`../../assets/brand/${name}`, import.meta.url));

const GROUND = 'background: #1565C0;';
const TILE = `${GROUND} border-radius: 22.5%;`;

// The mark stays inside the circle that fits its own square, and `scale` is that circle's share
// of the image.
const IMAGES = [
  { name: 'icon.png', size: 1024, scale: 0.8, style: GROUND },
  // Android's safe zone is a circle of 66 dp in 108.
  { name: 'adaptive-foreground.png', size: 1024, scale: 0.55, style: '' },
  { name: 'notification.png', size: 96, scale: 1, style: 'filter: brightness(0) invert(1);' },
  { name: 'splash.png', size: 512, scale: 0.76, style: `${GROUND} border-radius: 50%;` },
  { name: 'favicon.png', size: 48, scale: 0.9, style: TILE },
  { name: 'mark.png', size: 192, scale: 0.8, style: TILE },
];

const mark = readFileSync(brandFile('mark.svg'), 'utf8');
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage();

for (const { name, size, scale, style } of IMAGES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; ${style} }
      svg { width: ${scale * 100}%; }
    </style>
    <div>${mark}</div>`);
  await page.screenshot({ path: brandFile(name), omitBackground: true });
  console.log(`Rendered ${name}`);
}

await browser.close();
