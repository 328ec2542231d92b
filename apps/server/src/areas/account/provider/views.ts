import { fill } from '@haler/core';
import { html } from '../../../platform';
import type { SignInTexts } from './texts';

const LOGO = html`<svg width="48" height="48" viewBox="0 0 64 64" aria-hidden="true">
  <rect width="64" height="64" rx="15" fill="#1E5BAC" />
  <path
    d="M22 26v24M42 26v24M22 38h20M25 13l7 6 7-6"
    fill="none"
    stroke="#fff"
    stroke-width="6"
    stroke-linecap="round"
    stroke-linejoin="round"
  />
</svg>`;

const problem = (text?: string) =>
  text && html`<p class="error" role="alert" id="problem">${text}</p>`;

export const emailView = (texts: SignInTexts, email = '', error?: string) =>
  html`<section>
    ${LOGO}
    <h1>${texts.title}</h1>
    <p class="muted">${texts.intro}</p>
    <form method="post">
      <label for="email">${texts.email}</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        value="${email}"
        required
        autofocus
      />
      ${problem(error)}
      <button>${texts.sendCode}</button>
    </form>
  </section>`;

export const codeView = (texts: SignInTexts, email: string, mailed: boolean, error?: string) =>
  html`<section>
    ${LOGO}
    <h1>${texts.codeTitle}</h1>
    <p class="muted">${fill(mailed ? texts.codeSent : texts.codeOnConsole, { email })}</p>
    <form method="post">
      <label for="code">${texts.code}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
      />
      ${problem(error)}
      <button>${texts.signIn}</button>
    </form>
    <a class="button quiet" href="">${texts.again}</a>
  </section>`;

export const endedView = (texts: SignInTexts) =>
  html`<section>
    ${LOGO}
    <h1>${texts.title}</h1>
    <p>${texts.ended}</p>
    <a class="button" href="/">${texts.back}</a>
  </section>`;
