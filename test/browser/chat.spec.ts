import { API_LIMITS } from '@tumwell/common/wire';

import {
  CONSENTING_USER,
  FAILED_REQUEST_LOG,
  recordRequests,
  sendQuestion,
  SERVER_FAILURES,
} from '../support/assistant';
import { symptom } from '../support/entries';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/serverTest';

const QUESTION = 'Why am I bloated?';

test.use({ expectedComplaints: FAILED_REQUEST_LOG });

function openChat(phone: Phone) {
  return phone.tap('More', 'AI chat');
}

function getReplies({ page }: Phone) {
  return page.getByRole('article', { name: /^Tumwell:/ });
}

test('check 9: offline, chat shows a banner and disables the composer', async ({
  phone,
  context,
}) => {
  await phone.open(CONSENTING_USER);
  await context.setOffline(true);

  await openChat(phone);

  await phone.sees('You are offline');
  await expect(phone.field('Your question')).not.toBeEditable();
  await expect(phone.control('Send')).toBeDisabled();
});

test('an answered prompt is still in the thread after a restart', async ({ phone }) => {
  await phone.open({ switches: { premium: 'premium' }, entries: [symptom('2027-01-06T10:00')] });
  await openChat(phone);
  await phone.tap('How has my week been?', 'Agree');
  await expect(getReplies(phone)).toHaveCount(1);

  await phone.page.reload();
  await openChat(phone);

  await expect(phone.page.getByRole('article')).toContainText([
    'How has my week been?',
    'bloating',
  ]);
});

test('a question is sent with meals, symptoms, stool, sleep and heart rate', async ({ phone }) => {
  await phone.open({ ...CONSENTING_USER, sampleDays: 6, healthSampleDays: 6 });
  const requests = recordRequests(phone, '/chat');
  await openChat(phone);

  await sendQuestion(phone, QUESTION);

  await expect(getReplies(phone)).toHaveCount(1);
  expect(requests[0]!.postDataJSON()).toEqual({
    message: QUESTION,
    summary: expect.stringMatching(/Meals: .*Symptoms: .*Stool: .*Sleep: .*heart rate: /is),
  });
});

test('declining consent preserves the draft and sends nothing', async ({ phone }) => {
  await phone.open({ switches: { premium: 'premium' } });
  const requests = recordRequests(phone, '/chat');
  await openChat(phone);

  await sendQuestion(phone, QUESTION);
  await phone.tap('Not now');

  await expect(phone.field('Your question')).toHaveValue(QUESTION);
  expect(requests).toHaveLength(0);
});

test('a question over the length limit cannot be sent', async ({ phone }) => {
  await phone.open(CONSENTING_USER);
  await openChat(phone);

  await phone.field('Your question').fill('x'.repeat(API_LIMITS.messageLength + 1));

  await phone.sees('Keep your question to 1,000 characters or fewer.');
  await expect(phone.control('Send')).toBeDisabled();
});

test('a long reply is shown from its beginning', async ({ phone, page }) => {
  await page.route('**/chat', (route) => route.fulfill({ json: { reply: 'Line\n'.repeat(60) } }));
  await phone.open(CONSENTING_USER);
  await openChat(phone);
  await sendQuestion(phone, 'An earlier question');
  await expect(getReplies(phone)).toHaveCount(1);

  await sendQuestion(phone, QUESTION);

  await expect(getReplies(phone).nth(1)).toBeInViewport();
  await expect(phone.text(QUESTION)).toBeInViewport();
});

test('red-flag advice is shown without a reply from the server', async ({ phone }) => {
  await phone.open(CONSENTING_USER);
  await phone.setSwitches({ server: 'error' });
  await openChat(phone);

  await sendQuestion(phone, 'There was blood in my stool');

  await phone.sees('Please see a clinician', 'call your emergency number');
});

for (const { server, message } of SERVER_FAILURES) {
  test(`Retry delivers one reply after a server ${server}`, async ({ phone }) => {
    await phone.open(CONSENTING_USER);
    await phone.setSwitches({ server });
    await openChat(phone);
    await sendQuestion(phone, QUESTION);
    await phone.sees(message);

    await phone.setSwitches({ server: 'working' });
    await phone.tap('Retry');

    await expect(getReplies(phone)).toHaveCount(1);
  });
}
