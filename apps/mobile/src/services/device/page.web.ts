export function warnBeforeClosing() {
  const warn = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}

export function setPageLanguage(language: string) {
  document.documentElement.lang = language;
}

export function setPageTitle(title: string) {
  document.title = title ? `${title} · Haler` : 'Haler';
}

export const reloadPage = () => window.location.reload();

/** So that the next user starts at the Overview. */
export const forgetAddress = () => window.history.replaceState(null, '', '/');

/** The keyboard goes on from this view, unless a field or a dialog has the focus already. */
export function moveFocusTo(view: unknown) {
  const held = document.activeElement?.closest('input, textarea, [role=dialog]');
  if (!(view instanceof HTMLElement) || held?.checkVisibility?.({ visibilityProperty: true }))
    return;
  view.tabIndex = -1;
  view.dataset.landing = '';
  view.focus({ preventScroll: true });
}

/** Gives a function that returns the focus to where it is now, if nothing else has taken it. */
export function rememberFocus() {
  const opener = document.activeElement;
  return () =>
    void setTimeout(() => {
      const now = document.activeElement;
      const isLost = now === document.body || now?.matches('nav[data-landing]');
      if (isLost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    });
}

export const inertIf = (covered: boolean) => ({ inert: covered });
