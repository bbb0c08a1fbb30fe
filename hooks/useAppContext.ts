import { createContext, use } from "react";
import type { Context } from "@/services/context";

export const AppContext = createContext<Context | null>(null);

export function useAppContext(): Context {
  const ctx = use(AppContext);
  if (!ctx) throw new Error("The database is not open yet");
  return ctx;
}
