import { casesOf } from '@testing/cases';
import { DAY_MS, HOUR_MS } from '@/shared/time/units';
import { decideAccess, untilNextExpiry } from './access';
import { correctTrial, EMPTY_LEDGER, readClock, trialFrom } from './ledger';

test.each(casesOf('trial'))('%s', (_why, { trialStartedAt, latestSeen, now }, expected) => {
  const started = { ...EMPTY_LEDGER, trial: trialFrom(Date.parse(trialStartedAt)) };
  const ledger = latestSeen ? readClock(started, Date.parse(latestSeen)) : started;
  expect(decideAccess(ledger, false, Date.parse(now))).toMatchObject({
    allowed: expected.trialActive,
    trialDaysLeft: expected.daysLeft,
  });
  if (expected.endsAt) {
    expect(Date.parse(trialStartedAt) + untilNextExpiry(started)).toBe(Date.parse(expected.endsAt));
  }
});

describe('the server’s count of 2 days, against the device’s', () => {
  const serverTime = 2 * DAY_MS;
  test.each([
    ['replaces a larger one when the clocks agree', 30, 0, 2],
    ['replaces it with the clock exactly an hour ahead', 30, HOUR_MS, 2],
    ['replaces it with the clock exactly an hour behind', 30, -HOUR_MS, 2],
    ['yields to a larger one with the clock further ahead', 30, HOUR_MS + 1, 30],
    ['yields to a larger one with the clock further behind', 30, -HOUR_MS - 1, 30],
    ['beats a smaller one whatever the clock says', 1, -20 * DAY_MS, 2],
  ])('%s', (_what, deviceDays, skew, days) => {
    const now = serverTime + skew;
    const trial = { ...trialFrom(0), elapsedMs: deviceDays * DAY_MS, readAt: now };
    expect(correctTrial(trial, 0, serverTime, now).elapsedMs).toBe(days * DAY_MS);
  });
});
