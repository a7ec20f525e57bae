import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, type FullConfig } from '@playwright/test';

export const OUTPUT_DIRECTORY = path.resolve('screenshots');
const IMAGES_PER_SHEET = 10;
const SHEET_STYLE = `body { display: grid; grid-template-columns: repeat(5, 390px); gap: 12px; background: #c9cad0; font: 16px sans-serif }
  img { display: block; border-radius: 24px }`;

/** Combines each area's screenshots into sheets named `<area>-<number>.png`. */
export default async function writeContactSheets(config: FullConfig) {
  const browser = await chromium.launch(config.projects[0]?.use.launchOptions);
  const page = await browser.newPage({ viewport: { width: 2014, height: 880 } });
  const areas = readdirSync(OUTPUT_DIRECTORY, { withFileTypes: true }).filter((entry) => entry.isDirectory());

  for (const { name: area } of areas) {
    const fileNames = readdirSync(path.join(OUTPUT_DIRECTORY, area)).filter((name) => name.endsWith('.png'));
    const htmlPath = path.join(OUTPUT_DIRECTORY, area, 'sheet.html');
    for (let sheetNumber = 1; fileNames.length > 0; sheetNumber += 1) {
      const cells = fileNames
        .splice(0, IMAGES_PER_SHEET)
        .map((name) => `<div>${name}<img src="${name}"></div>`);
      writeFileSync(htmlPath, `<style>${SHEET_STYLE}</style>${cells.join('')}`);
      await page.goto(pathToFileURL(htmlPath).href);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${area}-${sheetNumber}.png`),
        fullPage: true,
      });
    }
  }
  await browser.close();
}
