import { Platform } from "react-native";
import { readRelayAddress, relayOfCode } from "@/services/account/address";

const outcome = (read) => (async () => read())().catch(({ code }) => code);
const LAPTOP = "http://192.168.1.4:8080";
const LOCALHOST = "http://localhost:8080";

afterEach(() => Object.assign(globalThis, { __DEV__: true }));

test.each([
  [LAPTOP, Platform.OS === "android" ? "httpsOnAndroid" : LAPTOP],
  [LOCALHOST, "localhostOnPhone"],
  ["https://192.168.1.4", "https://192.168.1.4"],
])("a release build reads %s as %s, and a development build takes it", async (typed, expected) => {
  expect(readRelayAddress(typed)).toBe(typed);
  Object.assign(globalThis, { __DEV__: false });
  expect(await outcome(() => readRelayAddress(typed))).toBe(expected);
});

test.each([
  [LOCALHOST, "", "localhostCode"],
  [LOCALHOST, LAPTOP, LAPTOP],
  [LOCALHOST, "http://127.0.0.1:9000", LOCALHOST],
  ["https://relay.example.org", LAPTOP, "https://relay.example.org"],
])("a code made at %s, on a device that knows %j, gives %s", async (named, current, expected) => {
  expect(await outcome(() => relayOfCode(named, current))).toBe(expected);
});
