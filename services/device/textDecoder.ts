// Expo's TextDecoder reads only UTF-8, and the CSV importer's encoding detector needs UTF-16 too.
import { TextDecoder } from "@exodus/bytes/encoding-browser.js";

Object.assign(globalThis, { TextDecoder });
