import type { Page } from '@playwright/test';

type PickableFile = string | { name: string; mimeType: string; buffer: Buffer };

export function createCsvFile(name: string, lines: string[], encoding: BufferEncoding = 'utf8') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n'), encoding) };
}

/** Presses the button that opens a picker, and picks `file`. */
export async function pickFile(page: Page, buttonName: string, file: PickableFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(file);
}

/** Presses the button that shares a file, and returns the name and path of the browser's download. */
export async function downloadFile(page: Page, buttonName: string) {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadPromise;
  return { filename: download.suggestedFilename(), path: await download.path() };
}
