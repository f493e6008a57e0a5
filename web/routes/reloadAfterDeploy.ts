const NOT_FOUND = 404;

/** A deploy removes the files that an open tab has yet to download, so the tab starts afresh. */
export function reloadAfterDeploy(): void {
  window.addEventListener('vite:preloadError', async () => {
    // If this very script is gone too, the cause is a deploy and not an outage.
    const reply = await fetch(import.meta.url, {
      method: 'HEAD',
      cache: 'no-store',
    }).catch(() => null);
    if (reply?.status === NOT_FOUND) {
      window.location.reload();
    }
  });
}
