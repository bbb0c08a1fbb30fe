import * as relayProcess from "@/scripts/relayProcess";
import { connectRelay } from "@/services/relay/httpClient";

/** The real command, with a capped heap. */
export const COMMAND = ["--max-old-space-size=256", "--import", "tsx", "relay/cli.ts"];

export const runCli = (environment, ...args) =>
  relayProcess.runRelay([...COMMAND, ...args], environment);

export const spawnRelay = async (environment) => ({
  ...(await relayProcess.spawnRelay(COMMAND, environment)),
  connect: connectRelay,
});
