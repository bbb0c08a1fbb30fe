/** A browser delays a chain of timers by 4 ms each, and by a second in a hidden tab. */
export function nextTurn(action: () => void): void {
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    port1.close();
    action();
  };
  port2.postMessage(null);
}
