/**
 * Runs an action once waiting events have been handled. For Node; phones and browsers have twins.
 * After input, a single `setImmediate` would come before the timers that are due.
 */
export const nextTurn = (action: () => void): void => void setImmediate(setImmediate, action);
