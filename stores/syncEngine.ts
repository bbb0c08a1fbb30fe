import { AppState } from "react-native";
import type { Context } from "@/services/context";
import { deviceName } from "@/services/device/deviceName";
import { watchConnection } from "@/services/device/network";
import { connectRelay } from "@/services/relay/httpClient";
import { SyncEngine } from "@/services/sync/engine";
import { useSync } from "@/stores/sync";

/** The app's one engine, started at the first call. Nothing that Home needs may import this. */
export function engineOf(ctx: Context): SyncEngine {
  const { running } = useSync.getState();
  if (running) return running.engine;

  const engine = new SyncEngine(ctx, { connect: connectRelay, deviceName: deviceName() });
  const stopReporting = engine.subscribe(() => useSync.setState({ state: engine.getState() }));
  const stopWatching = watchConnection((isConnected) => engine.setOnline(isConnected));
  const appState = AppState.addEventListener("change", (state) =>
    engine.setForeground(state !== "background"),
  );
  engine.setForeground(AppState.currentState !== "background");
  void engine.start();

  function stop() {
    stopReporting();
    stopWatching();
    appState.remove();
    return engine.stop();
  }
  useSync.setState({ running: { engine, stop } });
  return engine;
}
