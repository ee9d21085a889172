import { expect } from '@playwright/test';
import { extractText } from 'unpdf';

import type { Phone } from './phone';

/** WebKit prints 1.25 CSS pixels per point and Chromium 4/3, so content is this much larger on iOS. */
export const IOS_PRINT_SCALE = 4 / 3 / 1.25;

interface PdfOptions {
  path?: string;
  scale?: number;
}

export function getShareSheet(phone: Phone) {
  return phone.page.getByRole('dialog', { name: 'Share sheet' });
}

/** Taps Create PDF, prints the shared document with Chromium and extracts the text of each page. */
export async function createPdf(phone: Phone, options: PdfOptions = {}) {
  await phone.tap('Create PDF');
  const frame = getShareSheet(phone).getByTitle('Report');
  await expect(frame).toBeVisible();

  const printPage = await phone.page.context().newPage();
  await printPage.setContent((await frame.getAttribute('srcdoc'))!);
  const pdfBytes = await printPage.pdf({ ...options, preferCSSPageSize: true });
  await printPage.close();

  const { text } = await extractText(new Uint8Array(pdfBytes));
  const pages = text.map((pageText) => pageText.replace(/\s+/g, ' '));
  return { pages, text: pages.join(' ') };
}
