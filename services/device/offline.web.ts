import { isDemo } from "@/services/device/demo";

/** Has the browser keep the app's files, so that the page loads without its server. */
export async function keepForOffline(): Promise<void> {
  if (!__DEV__ && !isDemo) await navigator.serviceWorker.register("/sw.js");
}

/** Otherwise a browser that is short of space may evict the database. */
export async function askToKeepData(): Promise<void> {
  if (!isDemo) await navigator.storage.persist();
}
