import { create } from "zustand";
import type { SignInAttempt } from "@/services/relay/session";

/** A sign-in on its way to Device Link. Held here because its token must stay out of the address. */
export const useSignInAttempt = create<{ attempt: SignInAttempt | null }>(() => ({
  attempt: null,
}));
