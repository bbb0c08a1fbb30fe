/** Runs an action once waiting events have been handled. For Node; phones and browsers have twins. */
export const nextTurn = (action: () => void): void => void setImmediate(action);
