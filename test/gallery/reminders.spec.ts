import { test } from '../support/browserTest';
import { shoot } from '../support/shoot';

test('reminders and the widget, with a diary', async ({ phone }) => {
  await phone.openSample();
  await phone.tap('More', 'Settings', 'Reminders');
  await shoot(phone, 'reminders-full');
  await phone.tap('Vitamin D');
  await shoot(phone, 'reminders-time');
  await phone.tap('Close', 'Back', 'Home screen widget');
  await shoot(phone, 'widget-full');
});

test('reminders and the widget, with nothing logged or allowed', async ({ phone }) => {
  await phone.open({
    settings: { reminders: ['supplement'] },
    switches: { notifications: 'blocked' },
  });
  await phone.tap('More', 'Settings', 'Reminders');
  await phone.sees('Notifications are not allowed');
  await shoot(phone, 'reminders-blocked');
  await phone.tap('Back', 'Home screen widget');
  await shoot(phone, 'widget-empty');
});
