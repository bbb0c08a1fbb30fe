/**
 * Has the browser keep the app's files, so that the page loads without its server. A newer version
 * waits for `reload`, or for the tab to close, since this one may still need its own files.
 */
export async function keepForOffline(onUpdate: (reload: () => void) => void): Promise<void> {
  if (__DEV__) return;
  const registration = await navigator.serviceWorker.register("/sw.js");

  function offerWaiting() {
    const { waiting, active } = registration;
    if (!waiting || !active) return;
    onUpdate(() => {
      waiting.addEventListener(
        "statechange",
        () => waiting.state === "activated" && location.reload(),
      );
      waiting.postMessage({ type: "SKIP_WAITING" });
    });
  }
  const watchInstalling = () =>
    registration.installing?.addEventListener("statechange", offerWaiting);

  registration.addEventListener("updatefound", watchInstalling);
  watchInstalling();
  offerWaiting();
}

/** Otherwise a browser that is short of space may evict the database. */
export async function askToKeepData(): Promise<void> {
  await navigator.storage.persist();
}
