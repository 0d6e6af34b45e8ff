import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/features/account/domain/api';

import { RESET_LINK_MINUTES } from '../accounts/accountStore';
import type { Refusal } from '../refusal';
import { markup, type Markup } from './html';
import { pagePaths } from './paths';

/** What was typed, to show again, and why. A password is never sent back. */
export interface FormState {
  email?: string;
  token?: string;
  refusal?: Refusal;
}

interface Field {
  name: 'email' | 'password';
  label: string;
  attributes: Markup;
  hint?: string;
}

const page = (title: string, content: Markup): Markup => markup`<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>${title} · Food Hunger Diary</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="${pagePaths.styles}">
  </head>
  <body>
    <header>Food Hunger Diary</header>
    <main>
      <h1>${title}</h1>
      ${content}
    </main>
  </body>
</html>`;

function field({ name, label, attributes, hint }: Field, { refusal }: FormState): Markup {
  const error = refusal?.details.field === name ? refusal.message : undefined;
  const note = error ?? hint;
  return markup`<div>
    <label for="${name}">${label}</label>
    <input id="${name}" name="${name}" required ${attributes}
      ${note && markup`aria-describedby="${name}-note"`}
      ${error && markup`aria-invalid="true" autofocus`}>
    ${note && markup`<p id="${name}-note" class="note" ${error && markup`role="alert"`}>${note}</p>`}
  </div>`;
}

/** Not `type="email"`: browsers refuse or rewrite addresses that have accented letters. */
function emailField(state: FormState): Markup {
  const attributes = markup`inputmode="email" autocomplete="username" autocapitalize="none"
    spellcheck="false" value="${state.email}"`;
  return field({ name: 'email', label: 'E-mail', attributes }, state);
}

function form(action: string, { refusal }: FormState, content: Markup): Markup {
  const banner = refusal && !refusal.details.field && refusal.message;
  return markup`<form method="post" action="${action}">
    ${banner && markup`<p class="banner" role="alert">${banner}</p>`}
    ${content}
  </form>`;
}

export function askForLinkPage(state: FormState): Markup {
  const fields = markup`${emailField(state)}<button>Send link</button>`;
  return page(
    'Reset your password',
    markup`<p>We will send you a link for choosing a new one.</p>
    ${form(pagePaths.askForLink, state, fields)}`,
  );
}

export const linkSentPage = (email: string): Markup =>
  page(
    'Check your e-mail',
    markup`<p>If ${email} has an account, a link is on its way.
      It works once, for ${RESET_LINK_MINUTES} minutes.</p>`,
  );

export function newPasswordPage(state: FormState): Markup {
  const password: Field = {
    name: 'password',
    label: 'New password',
    attributes: markup`type="password" autocomplete="new-password"`,
    hint: `${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters. A few unrelated words work well.`,
  };
  // The hidden address tells a password manager which entry to update.
  const fields = markup`<input type="hidden" name="token" value="${state.token}">
    <input hidden name="email" autocomplete="username" value="${state.email}">
    ${field(password, state)}<button>Set password</button>`;
  return page(
    'Choose a password',
    markup`<p>You will use it the next time you sign in. Your diary stays as it is.</p>
    ${form(pagePaths.newPassword, state, fields)}`,
  );
}

export const expiredLinkPage = (): Markup =>
  page(
    'This link no longer works',
    markup`<p>A link works once, for ${RESET_LINK_MINUTES} minutes.</p>
    <a href="${pagePaths.askForLink}">Ask for a new link</a>`,
  );

export const passwordChangedPage = (): Markup =>
  page('All set', markup`<p>Your password is changed. Go back to the app and sign in with it.</p>`);

const WHAT_REMAINS = markup`<p>Your diary is kept only on your device. To erase it, use Delete
    account in the app’s Settings, or remove the app.</p>
  <p>A subscription goes on until you cancel it in the App Store or Google Play.</p>`;

export function deleteAccountPage(state: FormState): Markup {
  const attributes = markup`type="password" autocomplete="current-password"`;
  const fields = markup`${emailField(state)}
    ${field({ name: 'password', label: 'Password', attributes }, state)}
    <button class="final">Delete account</button>`;
  return page(
    'Delete your account',
    markup`<p>This removes your e-mail address, password and trial date from our server at once.
      It cannot be undone. If you want to keep your diary, export it in the app first.</p>
    ${WHAT_REMAINS}
    ${form(pagePaths.deleteAccount, state, fields)}
    <a href="${pagePaths.askForLink}">Forgot your password?</a>`,
  );
}

export const accountDeletedPage = (): Markup => page('Your account is deleted', WHAT_REMAINS);
