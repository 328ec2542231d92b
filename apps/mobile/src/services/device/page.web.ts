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
