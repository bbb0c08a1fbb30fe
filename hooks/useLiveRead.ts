import { dequal } from "dequal";
import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import type { Database } from "@/db/database";
import { useAppContext } from "@/hooks/useAppContext";
import type { Read } from "@/stores/reads";

export interface ReadSource<T> {
  /** Changes whenever what is to be read does. */
  key: string;
  start(): Read<T>;
  /** The answer, if it needs no reading. */
  known?: { value: T };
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
const LONGEST_WAIT_MS = 150;
const UNANSWERED = { value: undefined };

const rest = (ms: number) => new Promise((wake) => setTimeout(wake, ms));

/** Lets the first answers of a screen arrive together, as one render and one layout. */
const afterQueuedReads = (db: Database) =>
  Promise.race([db.read(async () => {}), rest(LONGEST_WAIT_MS)]);

/** Keeps a read current while its screen is in front. Most callers want `useLiveQuery`. */
export function useLiveRead<T>(source: ReadSource<T>): T | undefined {
  const { key, known = UNANSWERED, ignoresCommits, goesFirst } = source;
  const { db } = useAppContext();
  // Focus is read when needed and not subscribed to, so that a change of focus does not re-render
  // every screen.
  const navigation = useNavigation();
  const [answer, setAnswer] = useState<{ value?: T; error?: unknown }>(known);
  const latest = useRef<unknown>(answer);
  const start = useEffectEvent(source.start);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new key is a new read.
  useEffect(() => {
    let read: Read<T> | undefined;
    let isActive = true;
    let isBusy = false;
    let isBehind = true;

    async function refresh() {
      if (isBusy || !navigation.isFocused()) return;
      isBusy = true;
      while (isActive && isBehind) {
        const started = performance.now();
        isBehind = false;
        read = start();
        const next = await read.result.then(
          (value) => ({ value }),
          (error: unknown) => ({ error }),
        );
        if (latest.current === UNANSWERED) await afterQueuedReads(db);
        if (!isActive) return;
        const isNews = !dequal(next, latest.current);
        latest.current = next;
        if (isNews) setAnswer(next);
        if (isBehind) await rest((performance.now() - started) * REST_FACTOR);
      }
      isBusy = false;
    }

    void refresh();
    const unsubscribe = db.subscribe((changes) => {
      if (ignoresCommits || !read || !changes.some(read.isOutdatedBy)) return;
      isBehind = true;
      if (goesFirst) void refresh();
      else void Promise.resolve().then(refresh);
    });
    const stopListening = navigation.addListener("focus", refresh);
    return () => {
      isActive = false;
      stopListening();
      unsubscribe();
    };
  }, [db, key, navigation, ignoresCommits, goesFirst]);

  if ("error" in answer) throw answer.error;
  return answer.value;
}
