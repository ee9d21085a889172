import { createChallengeFixture } from '@tumwell/test/support/challengeFixture';
import { at } from '@tumwell/test/support/entries';

import { getNextStep } from '../nextStep';

async function createChallenge({ portionTime = '2027-01-07T12:00Z', isCheckedIn = true } = {}) {
  const fixture = await createChallengeFixture();
  fixture.clock.set(portionTime);
  await fixture.startChallenge();
  if (isCheckedIn) await fixture.logNoSymptoms(1);
  return fixture.readLatest();
}

test('a portion is followed by its check-in', async () => {
  const challenge = await createChallenge({ isCheckedIn: false });
  const step = getNextStep(challenge, at('2027-01-07T20:00'), 0);
  expect(step).toMatchObject({ kind: 'checkIn', day: { number: 1 }, isLate: false });
});

test('a check-in is late more than 48 h after its portion', async () => {
  const challenge = await createChallenge({ isCheckedIn: false });
  const step = getNextStep(challenge, at('2027-01-09T12:01'), 0);
  expect(step).toMatchObject({ kind: 'checkIn', isLate: true });
});

test('the next portion is due when the next day starts', async () => {
  const step = getNextStep(await createChallenge(), at('2027-01-08T00:00'), 0);
  expect(step).toMatchObject({ kind: 'eat', day: { number: 2 }, missedAt: undefined });
});

test('the next portion is suggested 24 h after the previous one', async () => {
  const step = getNextStep(await createChallenge(), at('2027-01-07T20:00'), 0);
  expect(step).toMatchObject({ kind: 'wait', suggestedAt: at('2027-01-08T12:00') });
});

test('the next portion waits for the day-start hour', async () => {
  const challenge = await createChallenge();
  expect(getNextStep(challenge, at('2027-01-08T07:59'), 8).kind).toBe('wait');
  expect(getNextStep(challenge, at('2027-01-08T08:00'), 8).kind).toBe('eat');
});

test('the next portion waits at least 12 h after a late-evening one', async () => {
  const challenge = await createChallenge({ portionTime: '2027-01-07T23:30Z' });
  expect(getNextStep(challenge, at('2027-01-08T11:29'), 0).kind).toBe('wait');
  expect(getNextStep(challenge, at('2027-01-08T12:00'), 0).kind).toBe('eat');
});

test('the next portion becomes due on the local hour in a half-hour time zone', async () => {
  const challenge = await createChallenge();
  expect(getNextStep(challenge, at('2027-01-08T05:59+05:30'), 0).kind).toBe('wait');
  expect(getNextStep(challenge, at('2027-01-08T06:00+05:30'), 0).kind).toBe('eat');
});

test('after a day without a portion, the step has the time that was missed', async () => {
  const step = getNextStep(await createChallenge(), at('2027-01-09T09:00'), 0);
  expect(step).toMatchObject({ kind: 'eat', missedAt: at('2027-01-08T12:00') });
});

test('a challenge that has ended has no next step', async () => {
  const fixture = await createChallengeFixture();
  await fixture.completeDays([7]);
  expect(getNextStep(await fixture.readLatest(), at('2027-01-08T12:00'), 0)).toBeUndefined();
});
