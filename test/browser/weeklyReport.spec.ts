import {
  CONSENTING_USER,
  FAILED_REQUEST_LOG,
  recordRequests,
  SERVER_FAILURES,
} from '../support/assistant';
import { meal, symptom } from '../support/entries';
import { expect, test } from '../support/serverTest';

const entries = [
  ...[1, 2, 3, 4, 5, 6, 7].map((day) => meal(`2027-01-0${day}T12:00`, ['rice'])),
  symptom('2027-01-03T18:00'),
];

test.use({ expectedComplaints: FAILED_REQUEST_LOG });

test("a report shows the week's figures beside its text", async ({ phone }) => {
  await phone.open({ ...CONSENTING_USER, entries });

  await phone.tap('Weekly report');

  await phone.sees('Your week in words', 'Symptoms on 1 of 7 days', '7 meals logged');
});

test('a report is requested and listed once across a restart', async ({ phone }) => {
  const requests = recordRequests(phone, '/weekly-report');
  await phone.open({ ...CONSENTING_USER, entries });
  await phone.sees('See how it went');

  await phone.page.reload();
  await phone.tap('More');
  await phone.returnAt('2027-01-08T08:00:00Z');
  await phone.tap('Reports');

  await expect(phone.control('Report for')).toHaveCount(1);
  expect(requests).toHaveLength(1);
});

test('a report agreed to offline is written on reconnection', async ({ phone, context }) => {
  await phone.open({ switches: { premium: 'premium' }, entries });
  await context.setOffline(true);
  await phone.tap('Weekly report', 'See what is sent', 'Agree');
  await phone.sees('Waiting for a connection');

  await context.setOffline(false);

  await phone.sees('Your week in words');
});

for (const { server, message } of SERVER_FAILURES) {
  test(`Retry writes the report after a server ${server}`, async ({ phone }) => {
    await phone.open({ ...CONSENTING_USER, switches: { premium: 'premium', server }, entries });
    await phone.tap('Weekly report');
    await phone.sees(message);

    await phone.setSwitches({ server: 'working' });
    await phone.tap('Retry');

    await phone.sees('Your week in words');
  });
}
