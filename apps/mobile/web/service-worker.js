// Keeps the app's own files, so that it starts with no connection. It never stores an API answer.
// The build fills in BUILD: { version, files, sections }.
const { version, files, sections } = BUILD;

self.addEventListener('install', event => {
  event.waitUntil(caches.open(version).then(cache => cache.addAll(['/index.html', ...files])));
});

// A new version waits until no page uses the old one's files.
self.addEventListener('activate', event => {
  const forget = names =>
    Promise.all(names.filter(name => name !== version).map(name => caches.delete(name)));
  event.waitUntil(
    caches
      .keys()
      .then(forget)
      .then(() => self.clients.claim()),
  );
});

self.addEventListener('fetch', event => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (origin !== location.origin) return;
  const stored = path => caches.match(path, { cacheName: version, ignoreVary: true });
  const section = pathname.split('/')[1];
  if (section === 'assets') {
    event.respondWith(stored(pathname).then(copy => copy ?? fetch(request)));
  } else if (request.mode === 'navigate' && (section === '' || sections.includes(section))) {
    event.respondWith(fetch(request).catch(() => stored('/index.html')));
  }
});
