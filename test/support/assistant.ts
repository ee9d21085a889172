import type { Request } from '@playwright/test';

import { SHARING_PURPOSES } from '@/types/settings';

import type { Phone } from './phone';

/** Chromium logs this console error for every failed request. */
export const FAILED_REQUEST_LOG = /Failed to load resource/;

/** Options for `phone.open`: a premium user who has consented to every sharing purpose. */
export const CONSENTING_USER = {
  settings: { sharingAgreed: [...SHARING_PURPOSES] },
  switches: { premium: 'premium', recentPhotos: 'allowed' },
};

/** Each failing value of the `server` switch, with the message that the app shows for it. */
export const SERVER_FAILURES = [
  { server: 'timeout', message: 'The server took too long' },
  { server: 'error', message: 'The server had a problem' },
];

/** Returns a live array of the requests whose URL contains `path`. */
export function recordRequests({ page }: Phone, path: string) {
  const requests: Request[] = [];
  page.on('request', (request) => {
    if (request.url().includes(path)) requests.push(request);
  });
  return requests;
}

export async function typeBarcode(phone: Phone, digits: string) {
  await phone.tap('Type the digits');
  await phone.field('Barcode number').fill(digits);
  await phone.tap('Look up');
}

export async function sendQuestion(phone: Phone, question: string) {
  await phone.field('Your question').fill(question);
  await phone.tap('Send');
}
