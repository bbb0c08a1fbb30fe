import { AppState } from "react-native";
import type { Context } from "@/services/context";
import { deviceName } from "@/services/device/deviceName";
import { watchConnection } from "@/services/device/network";
import { connectRelay } from "@/services/relay/httpClient";
import { SyncEngine, type SyncState } from "@/services/sync";

/** Starts an engine that follows the network and the app's state. Only `loadEngine` may import this. */
export function startEngine(ctx: Context, onState: (state: SyncState) => void) {
  const engine = new SyncEngine(ctx, { connect: connectRelay, deviceName: deviceName() });
  const stopReporting = engine.subscribe(() => onState(engine.getState()));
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
  return { engine, stop };
}
