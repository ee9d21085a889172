import { test } from '../support/browserTest';
import { shoot } from '../support/shoot';

test('locked features', async ({ phone }) => {
  await phone.open();
  await phone.tap('More');
  await shoot(phone, 'premium-more');
  await phone.tap('Six-week program');
  await shoot(phone, 'program-locked');
  await phone.tap('Back', 'Reintroduction');
  await shoot(phone, 'challenge-locked');
  await phone.setSwitches({ premium: 'expired' });
  await shoot(phone, 'challenge-expired');
});

test('paywall', async ({ phone }) => {
  await phone.open();
  await phone.tap('More', 'Reintroduction', 'Try free');
  await shoot(phone, 'premium-offer');
  await phone.tap('Restore purchase');
  await shoot(phone, 'premium-nothing-to-restore');
  await phone.setSwitches({ billing: 'absent' });
  await shoot(phone, 'premium-not-on-sale');
  await phone.setSwitches({ billing: 'working' });
  await phone.tap('Start 7-day free trial');
  await phone.sees('Common first tests');
  await phone.tap('Back', 'Tumwell Premium');
  await phone.doesNotSee('Your free trial has started');
  await shoot(phone, 'premium-trial');
  await phone.setSwitches({ billing: 'failing', premium: 'expired' });
  await phone.tap('Subscribe');
  await shoot(phone, 'premium-expired');
  await phone.setSwitches({ premium: 'premium' });
  await shoot(phone, 'premium-subscribed');
});
