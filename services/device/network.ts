import NetInfo from "@react-native-community/netinfo";

// Left alone, it would ping an outside host to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells at once, and at each change, whether there is a network. An unknown state counts as one. */
export const watchConnection = (listener: (isConnected: boolean) => void): (() => void) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
