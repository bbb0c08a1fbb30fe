import type { AddressFault } from "@/services/account/addressFault";

/** Where the page's content security policy allows HTTP, besides its own origin. */
const PLAIN_HOSTS = ["localhost", "127.0.0.1"];

export const addressFault: AddressFault = ({ origin, hostname, isPlain }) =>
  isPlain && origin !== location.origin && !PLAIN_HOSTS.includes(hostname)
    ? "httpsInBrowser"
    : null;
