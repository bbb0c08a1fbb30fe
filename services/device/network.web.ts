// netinfo listens only to `navigator.connection` where there is one, which can miss going offline.
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  const watch = new AbortController();
  const reportConnection = () => listener(navigator.onLine);
  for (const event of ["online", "offline"])
    addEventListener(event, reportConnection, { signal: watch.signal });
  reportConnection();
  return () => watch.abort();
}
