import { fill } from '@haler/core';
import { html } from '../../../platform';
import type { SignInTexts } from './texts';

const problem = (text?: string) =>
  text && html`<p class="error" role="alert" id="problem">${text}</p>`;

export const emailView = (texts: SignInTexts, email = '', error?: string) =>
  html`<section>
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
    <h1>${texts.title}</h1>
    <p>${texts.ended}</p>
    <a class="button" href="/">${texts.back}</a>
  </section>`;
