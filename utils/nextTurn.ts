/**
 * Runs an action once waiting events have been handled. This is the Node version; see the
 * `.native.ts` and `.web.ts` files for the app. After I/O, a single `setImmediate` would run before
 * the timers that are due.
 */
export const nextTurn = (action: () => void): void => void setImmediate(setImmediate, action);
