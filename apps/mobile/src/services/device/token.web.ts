const KEY = 'haler.token';

export const readToken = async () => localStorage.getItem(KEY);

export async function writeToken(token: string | null) {
  if (token === null) localStorage.removeItem(KEY);
  else localStorage.setItem(KEY, token);
}

// Another tab signed out or in: this one must not go on showing the earlier user.
window.addEventListener('storage', event => event.key === KEY && window.location.reload());
