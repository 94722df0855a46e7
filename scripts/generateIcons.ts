import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { getLaunchOptions } from '../e2e/support/getLaunchOptions';

const ICON_SIZE = 1024;
/** Android masks an adaptive icon to a circle about two thirds as wide. */
const ADAPTIVE_CSS = 'svg { scale: 0.66 }';

const CSS_BY_FILE_NAME = {
  'icon.png': 'body { background: radial-gradient(circle at 50% 60%, #12304A, #06121E 75%) }',
  'adaptive-icon.png': ADAPTIVE_CSS,
  'monochrome-icon.png': `${ADAPTIVE_CSS} .float path { fill: white } .contours path { fill: none; stroke: white }`,
  'splash-icon.png': '',
};

/** Renders every icon in assets/ from assets/mark.svg. */
async function generateIcons() {
  const markSvg = readFileSync('assets/mark.svg', 'utf8');
  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
    await page.setContent(
      `<style>body { margin: 0 } svg { display: block } ${css}</style>${markSvg}`,
    );
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
