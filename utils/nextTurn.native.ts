/** React Native's `setImmediate` is a microtask, which would let no event in. */
export const nextTurn = (action: () => void): void => void setTimeout(action);
