import { openNodeDriver } from "@/scripts/nodeDriver";
import { type Context, type Facilities, openContext } from "@/services/context";

/** Serves as either store. `items` is there to be inspected or carried over a restart. */
export function memoryStore<T>(items = new Map<string, T>()) {
  const get = async (name: string) => items.get(name) ?? null;
  const set = async (name: string, value: T) => void items.set(name, value);
  return {
    items,
    get,
    set,
    read: get,
    write: set,
    delete: async (name: string) => void items.delete(name),
    list: async () => [...items.keys()],
  };
}

/** A device outside the app, for tests, benchmarks and command-line tools. In memory by default. */
export const openNodeContext = (facilities: Partial<Facilities> = {}): Promise<Context> =>
  openContext({
    secrets: memoryStore(),
    files: memoryStore(),
    ...facilities,
    driver: facilities.driver ?? openNodeDriver(),
  });
