import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';

export const PASSWORD = 'plum kettle lantern';
export const MINDFUL = ['Hunger 7, hungry', 'Satisfied', 'Physical hunger'];
export const AUTOMATIC = ['Hunger 2, barely hungry', 'Overfull', 'Boredom'];

export const newEmail = () => `diarist-${randomUUID().slice(0, 8)}@example.com`;

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const figure = (page, name) => page.getByRole('img', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();

export async function submitCredentials(page, submit, email, password = PASSWORD) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, submit).click();
}

/** Creates an account and stops on the first step of onboarding. */
async function createAccount(page, email = newEmail()) {
  await page.goto('/');
  await button(page, 'New here? Sign up').click();
  await submitCredentials(page, 'Create account', email);
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  return email;
}

/** A new account on Today, with onboarding skipped. Resolves to its address. */
export async function signUp(page, email = newEmail()) {
  await createAccount(page, email);
  for (const step of [1, 2, 3]) {
    await expect(page.getByText(`Step ${step} of 3`)).toBeVisible();
    await button(page, 'Skip').click();
  }
  await expect(button(page, 'Log eating')).toBeVisible();
  return email;
}

export async function answer(page, answers = MINDFUL) {
  for (const name of answers) await radio(page, name).click();
}

export async function logMeal(page, answers = MINDFUL) {
  await button(page, 'Log eating').click();
  await answer(page, answers);
  await button(page, 'Save').click();
  await expect(button(page, 'Log eating')).toBeVisible();
}
