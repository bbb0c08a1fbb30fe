/**
 * React Native runs an idle callback as soon as no touch, timer or render is waiting. Its
 * `setImmediate` is a microtask, which would let none in, and a timer waits for the next frame.
 */
export const nextTurn = (action: () => void): void => void requestIdleCallback(action);
