import type { Device } from '../state/device';

/** The worker keeps the app's files. With the network off, the one that is already installed carries on. */
const registered =
  __DEV__ || !('serviceWorker' in navigator)
    ? undefined
    : navigator.serviceWorker
        .register('/sw.js')
        .catch(() => navigator.serviceWorker.getRegistration());

const movedOn = (worker: ServiceWorker | null) =>
  worker && new Promise((ended) => worker.addEventListener('statechange', ended));

export const hosting: Device['hosting'] = {
  onUpdateWaiting(listener) {
    void registered?.then((registration) => {
      async function look() {
        await movedOn(registration?.installing ?? null);
        if (registration?.waiting && registration.active) listener();
      }
      registration?.addEventListener('updatefound', () => void look());
      return look();
    });
  },

  async checkForUpdate() {
    const registration = await registered;
    const reached = await registration?.update().then(
      () => true,
      () => false,
    );
    if (!registration || !reached) return 'unreachable';
    const found = await movedOn(registration.installing);
    return registration.waiting ? 'waiting' : found ? 'unreachable' : 'current';
  },

  async restart() {
    const waiting = (await registered)?.waiting;
    if (waiting) {
      waiting.postMessage({ type: 'SKIP_WAITING' });
      await movedOn(waiting);
    }
    location.reload();
  },

  keepsData: async (ask) =>
    window.isSecureContext && (ask ? navigator.storage.persist() : navigator.storage.persisted()),
};
