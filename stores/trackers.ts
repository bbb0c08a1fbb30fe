// Nearly every screen needs a tracker before it can draw, so they are read once and kept current.
import { dequal } from "dequal";
import { createStore, type StoreApi } from "zustand";
import type { Database, Session } from "@/db/database";
import { listTrackers, type StoredTracker } from "@/db/trackers";
import { i18n } from "@/locales/index";
import { inLanguage } from "@/services/trackers/language";

interface TrackersState {
  trackers?: StoredTracker[];
  /** A commit may have added one that is not listed yet. */
  isBehind: boolean;
  error?: unknown;
  refresh(): Promise<void>;
}

/** In Home's order, with the templates' untouched labels in the app's language. */
export const listShownTrackers = async (session: Session): Promise<StoredTracker[]> =>
  (await listTrackers(session)).map((tracker) => inLanguage(tracker, i18n.language));

const stores = new WeakMap<Database, StoreApi<TrackersState>>();

function follow(db: Database): StoreApi<TrackersState> {
  const store = createStore<TrackersState>(() => ({ isBehind: true, refresh }));
  let reads = 0;

  async function refresh() {
    const read = ++reads;
    store.setState({ isBehind: true, error: undefined });
    try {
      const fresh = await db.read(listShownTrackers);
      const known = store.getState().trackers;
      // One that did not change stays the same object, so that its screens do not render again.
      const kept = fresh.map((tracker) => known?.find((old) => dequal(old, tracker)) ?? tracker);
      const trackers = dequal(known, kept) ? known : kept;
      store.setState({ trackers, isBehind: read < reads, error: undefined });
    } catch (error) {
      store.setState({ error });
    }
  }

  void refresh();
  i18n.on("languageChanged", refresh);
  db.subscribe((changes) => {
    if (changes.some(({ table }) => table === "trackers" || table === "fields")) void refresh();
  });
  return store;
}

export function trackersStore(db: Database): StoreApi<TrackersState> {
  const store = stores.get(db) ?? follow(db);
  stores.set(db, store);
  return store;
}
