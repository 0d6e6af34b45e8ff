// Draws every picture in assets/ from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from './chromium.mjs';

const GRADIENT = 'linear-gradient(160deg, #2FCCAC, #24A88C)';

/** `scale` is the mark's share of the width. */
const PICTURES = [
  { name: 'icon', size: 1024, scale: 0.68, ground: GRADIENT },
  // Android's launchers may crop to a circle 61% as wide as the picture.
  { name: 'adaptive-foreground', size: 1024, scale: 0.48 },
  { name: 'adaptive-background', size: 432, scale: 0, ground: GRADIENT },
  { name: 'notification-icon', size: 96, scale: 1.1 },
  { name: 'splash', size: 512, scale: 0.68, ground: GRADIENT, radius: '28%' },
  { name: 'favicon', size: 96, scale: 0.84, ground: GRADIENT, radius: '24%' },
  { name: 'mark', size: 192, scale: 1, ink: '#0B7562' },
];

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(chromiumLaunchOptions());
const page = await browser.newPage();

for (const { name, size, scale, ground = 'none', radius = '0', ink = '#FFFFFF' } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      div { position: fixed; inset: 0; background: ${ground}; border-radius: ${radius} }
      svg { position: fixed; inset: 50%; translate: -50% -50%; width: ${scale * size}px; color: ${ink} }
    </style>
    <div></div>${mark}`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  console.log(`assets/${name}.png`);
}
await browser.close();
