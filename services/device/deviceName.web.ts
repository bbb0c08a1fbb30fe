import { osName } from "expo-device";

/** In this order, since each also claims to be those after it. */
const BROWSERS = { Edg: "Edge", Firefox: "Firefox", Chrom: "Chrome", Safari: "Safari" };

/** Such as "Firefox, Linux". */
export function deviceName(): string {
  const browser = Object.entries(BROWSERS).find(([mark]) => navigator.userAgent.includes(mark));
  return [browser?.[1] ?? "Web", osName].filter(Boolean).join(", ");
}
