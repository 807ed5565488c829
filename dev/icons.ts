// npm run icons: draws the app's icons and splash picture from assets/mark.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { palettes } from '@/theme';
import { chromiumOptions } from './chromium';

const mark = readFileSync('assets/mark.svg', 'utf8');
const gradient = `background: linear-gradient(120deg, ${palettes.light.gradientFrom}, ${palettes.light.gradientTo})`;
const silhouette = 'filter: brightness(0) invert(1)';

// `share` is how much of the picture the mark fills. Android may crop an adaptive icon to its middle 61%.
const PICTURES = [
  { name: 'icon', size: 1024, share: 0.68, style: gradient },
  { name: 'adaptive-icon', size: 1024, share: 0.52, style: '' },
  { name: 'monochrome-icon', size: 1024, share: 0.52, style: silhouette },
  { name: 'notification-icon', size: 96, share: 0.92, style: silhouette },
  { name: 'splash', size: 640, share: 1, style: '' },
  { name: 'favicon', size: 48, share: 1, style: '' },
];

async function main() {
  const browser = await chromium.launch(chromiumOptions);
  for (const { name, size, share, style } of PICTURES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<body style="margin: 0"><div style="height: 100vh; display: grid; place-items: center; ${style}">
      <div style="width: ${share * 100}%; display: grid">${mark}</div></div>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: style !== gradient });
  }
  await browser.close();
}

void main();
