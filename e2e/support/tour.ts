import { expect } from '@playwright/test';
import { busyExport, importInto } from '@testing/busyDiary';
import {
  answer,
  button,
  logMeal,
  openTab,
  radio,
  submitCredentials,
  newEmail,
  signUp,
  AUTOMATIC,
  MINDFUL,
} from './app';
import { inFront } from './diary';
import { breakCalendar, fillStorage } from './faults';
import { seed } from './seed';

const EVENING = new Date('2026-03-19T19:30:00Z');

const tap = async (page, ...names) => {
  for (const name of names)
    await (typeof name === 'string' ? button(page, name) : page.getByRole('button', { name }))
      .first()
      .click();
};
const see = (page, text) => expect(inFront(page.getByText(text)).first()).toBeVisible();

/** Twelve weeks of entries, up to the present moment. */
function fillTwelveWeeks(diary) {
  const file = busyExport({ days: 84, lastDay: diary.clock.today(), seed: 12, mealsPerDay: 4 });
  const past = (field) => (entry) => Date.parse(entry[field]) <= diary.clock.now();
  return importInto(diary, {
    ...file,
    meals: file.meals.filter(past('eatenAt')),
    notes: file.notes.filter(past('createdAt')),
    waterLogs: file.waterLogs.filter(past('loggedAt')).slice(0, -2),
  });
}

async function visitTabs(page, look, suffix) {
  await look(`today-${suffix}`);
  for (const tab of ['Notes', 'Calendar', 'Insights']) {
    await openTab(page, tab);
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await look(`${tab.toLowerCase()}-${suffix}`);
  }
}

async function setTestStore(page, ...controls) {
  await openTab(page, 'Settings');
  await tap(page, 'Test store');
  for (const name of controls) await button(page, name).or(radio(page, name)).click();
  await tap(page, 'Back');
  await openTab(page, 'Today');
}

/** Walks through every screen and state, calling `look(name)` on each. */
const TOURS = {
  async 'first steps'(page, look) {
    await page.goto('/');
    await see(page, 'Welcome');
    await look('welcome');
    await tap(page, 'Sign in');
    await see(page, 'Enter your e-mail address.');
    await look('welcome-errors');
    await submitCredentials(page, 'Sign in', newEmail());
    await see(page, /do not match/);
    await look('welcome-refused');
    await tap(page, 'Forgot password?');
    await look('welcome-reset');
    await tap(page, 'Privacy');
    await look('privacy');
    await tap(page, 'Back', 'Back to sign in', 'New here? Sign up', 'Create account');
    await page.getByRole('switch').click();
    await radio(page, 'Custom').click();
    await look('onboarding-fasting');
    await tap(page, 'Skip');
    await expect(page.getByText('How much water a day?')).toBeInViewport();
    await look('onboarding-water');
    await tap(page, 'Continue');
    await see(page, 'Step 3 of 3');
    await look('onboarding-reminders');
    await tap(page, 'Skip');
    await see(page, 'No meals logged yet today.');
    await visitTabs(page, look, 'empty');
    await openTab(page, 'Today');
    await logMeal(page, AUTOMATIC);
    await look('today-toast');
    await tap(page, 'Add note');
    await page.getByLabel('What was going on?').fill('A long day, and a late call.');
    await page.getByRole('checkbox', { name: 'Exhaustion' }).click();
    await look('note-editor');
    await tap(page, 'Save', '+250 ml');
    await logMeal(page, MINDFUL);
    await openTab(page, 'Today');
    await visitTabs(page, look, 'few');
  },

  async 'a full diary'(page, look) {
    await signUp(page);
    await seed(page, fillTwelveWeeks);
    await see(page, 'Window open');
    await visitTabs(page, look, 'full');
    await radio(page, '12 weeks').click();
    await see(page, 'Mindful share by week');
    await look('insights-12-weeks');
    await openTab(page, 'Calendar');
    await tap(page, /^March 18,/);
    await look('day');
    await tap(page, /^(Meal|Snack) at/);
    await look('meal');
    await tap(page, 'Delete');
    await look('meal-delete');
    await tap(page, 'Cancel', 'Add note', /^(Meal|Snack): /);
    await look('note-meal-picker');
    await tap(page, 'Cancel');
    await page.goto('/');
    await tap(page, '+Custom', 'Add');
    await look('water-custom');
    await tap(page, 'Cancel', 'Log eating');
    await see(page, 'What I ate');
    await look('check-in-blank');
    await tap(page, 'Save');
    await see(page, 'Choose how hungry you were.');
    await look('check-in-missing');
    await answer(page);
    await page.getByRole('button', { name: /Change day or time/ }).scrollIntoViewIfNeeded();
    await look('check-in');
    await tap(page, /Change day or time/);
    await page.getByLabel('Hour', { exact: true }).selectOption('11');
    await see(page, /still to come/);
    await look('check-in-time');
    await tap(page, 'Close');
    await look('check-in-discard');
    await page.reload();
    await see(page, /Unfinished check-in/);
    await look('today-draft');
    await page.evaluate(() => {
      const key = Object.keys(localStorage).find((name) => name.endsWith('/meals/2026-03'));
      localStorage.setItem(key, localStorage.getItem(key).slice(0, 99));
    });
    await page.reload();
    await see(page, /Could not read/);
    await look('today-damaged');
  },

  async 'settings and the paywall'(page, look) {
    await signUp(page);
    await openTab(page, 'Settings');
    await look('settings');
    for (const [row, name] of [
      ['Water goal and units', 'water-settings'],
      ['Fasting', 'fasting-settings'],
      ['Test store', 'test-store'],
      ['Delete account', 'delete-account'],
      ['Terms', 'terms'],
    ]) {
      await tap(page, row);
      await look(name);
      await tap(page, 'Back');
    }
    await tap(page, 'Reminders');
    await page.getByRole('switch', { name: 'Water' }).click();
    await see(page, 'Your reminders');
    await look('reminders');
    await tap(page, /^Water\. /);
    await look('reminder-editor');
    await tap(page, 'Back', 'Back');
    const choosing = page.waitForEvent('filechooser');
    await tap(page, 'Import data');
    await (await choosing).setFiles('testing/fixtures/export-sample.json');
    await see(page, 'In this file');
    await look('import');
    await tap(page, 'Import');
    await see(page, /^Imported/);
    await look('import-done');
    await tap(page, 'Done', 'See plans');
    await expect(page.getByRole('radio')).toHaveCount(2);
    await look('paywall-trial');
    await tap(page, 'Close');
    await setTestStore(page, 'End trial', 'Pending');
    await expect(page.getByRole('radio')).toHaveCount(2);
    await look('paywall');
    await tap(page, /^Subscribe/);
    await see(page, /waiting for approval/);
    await look('paywall-pending');
    await setTestStore(page, 'Approve pending purchase');
    await expect(button(page, 'Log eating')).toBeVisible();
    await setTestStore(page, 'Unreachable');
    await page.clock.fastForward(73 * 60 * 60 * 1000);
    await expect(button(page, 'Retry')).toBeVisible();
    await look('paywall-unverified');
  },

  async 'when things fail or take long'(page, look) {
    await signUp(page);
    await tap(page, 'Log eating');
    const makeRoom = await fillStorage(page);
    await answer(page, ['Hunger 2, barely hungry', 'Satisfied', 'Physical hunger']);
    await see(page, /higher means hungrier/);
    await look('check-in-scale-hint');
    await tap(page, 'Save');
    await see(page, /no storage space left/);
    await look('check-in-not-saved');
    await makeRoom();
    await tap(page, 'Retry');

    const repair = await breakCalendar(page);
    await openTab(page, 'Calendar');
    await see(page, 'Your diary is still on this device');
    await look('drawing-error');
    await repair();
    await tap(page, 'Retry');

    await openTab(page, 'Settings');
    await tap(page, 'See plans', 'Restore');
    await see(page, /^No (active )?(subscription|purchase)/);
    await look('paywall-nothing-restored');
    await tap(page, 'Close');

    await setTestStore(page, 'End trial', 'Slow');
    await tap(page, /^Subscribe/);
    await expect(button(page, 'Restore')).toBeDisabled();
    await look('paywall-buying');
    await expect(button(page, 'Log eating')).toBeVisible();
    await page.clock.fastForward(73 * 60 * 60 * 1000);
    await see(page, 'This takes a few seconds at most.');
    await look('paywall-checking');
  },
};

export const TOUR_NAMES = Object.keys(TOURS);

/** The ways that a screen is looked at. `textSize` stands in for the phone's text setting. */
export const VIEWS = {
  light: { viewport: { width: 390, height: 844 } },
  dark: { viewport: { width: 320, height: 568 }, colorScheme: 'dark' },
  large: { viewport: { width: 320, height: 568 }, textSize: '200%' },
};

export async function takeTour(
  page,
  name,
  { viewport, colorScheme = 'light', textSize = '100%' },
  look,
) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
  await page.clock.install({ time: EVENING });
  await page.addInitScript((size) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(`html { font-size: ${size} }`);
    document.adoptedStyleSheets = [sheet];
  }, textSize);
  await TOURS[name](page, look);
}
