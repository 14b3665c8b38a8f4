// Installs the service worker that lets the app start with no server. The build links this into index.html.

// A downloaded update is taken only as a page loads, before anything can have been typed, and never while
// another tab has the books open: that tab may still need the old version's files.
async function takeWaitingUpdate() {
  const [{ held }, registration] = await Promise.all([
    navigator.locks.query(),
    navigator.serviceWorker.getRegistration(),
  ]);
  if (!registration?.waiting || held.length > 0) return;
  navigator.serviceWorker.addEventListener('controllerchange', () => location.reload());
  registration.waiting.postMessage({ type: 'SKIP_WAITING' });
}

if ('serviceWorker' in navigator) {
  void takeWaitingUpdate();
  addEventListener('load', () => navigator.serviceWorker.register('/sw.js'));
}
