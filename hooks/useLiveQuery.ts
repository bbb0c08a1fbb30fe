import { dequal } from "dequal";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Change, Session } from "@/db/database";
import { useAppContext } from "@/hooks/useAppContext";

interface Watch {
  /** Narrows to one tracker's rows. */
  trackerId?: string;
  /** Runs again only when the inputs change. */
  ignoresCommits?: boolean;
  /** After a commit it runs before the other queries, since it shows what was just saved. */
  goesFirst?: boolean;
}

/**
 * Before it runs again, a query waits this many times as long as it took, so that it does not slow
 * a bulk write.
 */
const REST_FACTOR = 3;

const rest = (ms: number) => new Promise((wake) => setTimeout(wake, ms));

const isAbout = ({ trackerId, ignoresCommits }: Watch, change: Change) =>
  !ignoresCommits && (!trackerId || change.trackerId === null || change.trackerId === trackerId);

/**
 * Runs a query, and again when a commit touches a table that it read or when `inputs` (plain data
 * that the query depends on) change. Undefined until the first answer; after that the last answer
 * stays until the next. A screen that is covered catches up when it shows again.
 */
export function useLiveQuery<T>(
  query: (session: Session) => Promise<T>,
  watch: Watch = {},
  inputs: unknown = null,
): T | undefined {
  const { db } = useAppContext();
  // Focus is read when needed and not subscribed to, so that a change of focus does not re-render
  // every screen.
  const navigation = useNavigation();
  const [answer, setAnswer] = useState<{ value?: T; error?: unknown }>({});
  const key = JSON.stringify([watch, inputs]);
  const { goesFirst } = watch;
  const answeredKey = useRef<string | null>(null);
  const latest = useRef<unknown>(answer);
  const tables = useRef(new Set<string>());
  const run = useEffectEvent(() => db.readWatched(query, (table) => tables.current.add(table)));
  const isWatched = useEffectEvent(
    (change: Change) => tables.current.has(change.table) && isAbout(watch, change),
  );

  useEffect(() => {
    let isActive = true;
    let isBusy = false;
    let commits = 0;

    async function refresh() {
      if (isBusy || !navigation.isFocused()) return;
      isBusy = true;
      while (isActive && answeredKey.current !== key) {
        const [seen, started] = [commits, performance.now()];
        const next = await run().then(
          (value) => ({ value }),
          (error: unknown) => ({ error }),
        );
        if (!isActive) return;
        const isNews = !dequal(next, latest.current);
        latest.current = next;
        if (isNews) setAnswer(next);
        if (commits === seen) answeredKey.current = key;
        else await rest((performance.now() - started) * REST_FACTOR);
      }
      isBusy = false;
    }

    void refresh();
    const unsubscribe = db.subscribe((changes) => {
      if (!changes.some((change) => isWatched(change))) return;
      commits++;
      answeredKey.current = null;
      if (goesFirst) void refresh();
      else void Promise.resolve().then(refresh);
    });
    const stopListening = navigation.addListener("focus", refresh);
    return () => {
      isActive = false;
      stopListening();
      unsubscribe();
    };
  }, [db, key, navigation, goesFirst]);

  if ("error" in answer) throw answer.error;
  return answer.value;
}
