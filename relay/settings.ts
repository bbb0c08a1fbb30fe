import type { IncomingHttpHeaders } from "node:http";
import { isIP } from "node:net";
import { networkInterfaces } from "node:os";
import path from "node:path";
import * as v from "valibot";
import type { Policy } from "./rules/call";

export class SettingsError extends Error {}

const wholeNumber = (fallback: number, most: number, least = 0) => {
  const expected = `must be a whole number from ${least} to ${most}`;
  const schema = v.pipe(
    v.string(),
    v.digits(expected),
    v.transform(Number),
    v.minValue(least, expected),
    v.maxValue(most, expected),
  );
  return v.optional(schema, String(fallback));
};

const urlOf = (protocols: string[], expected: string) =>
  v.pipe(
    v.string(),
    v.check((text) => URL.canParse(text) && protocols.includes(new URL(text).protocol), expected),
  );

const EXPECTED_ORIGINS = "must be addresses with no path, such as https://relay.example.org";
const OriginSchema = v.pipe(
  urlOf(["http:", "https:"], EXPECTED_ORIGINS),
  v.transform((text) => new URL(text)),
  v.check((url) => url.pathname === "/", EXPECTED_ORIGINS),
  v.transform((url) => url.origin),
);

const SettingsSchema = v.object({
  PORT: wholeNumber(8080, 65_535),
  HOST: v.optional(v.string(), "127.0.0.1"),
  PUBLIC_URL: v.optional(
    v.pipe(
      v.string(),
      v.transform((text) => text.split(",").map((url) => url.trim())),
      v.array(OriginSchema),
    ),
  ),
  DATA_DIR: v.optional(v.string(), "data"),
  DATABASE_URL: v.optional(urlOf(["postgres:", "postgresql:"], "must be a postgres:// address")),
  WEB_DIR: v.optional(v.string()),
  SIGNUP_CODE: v.optional(
    v.pipe(
      v.string(),
      v.minLength(8, "must have 8 to 200 characters"),
      v.maxLength(200, "must have 8 to 200 characters"),
    ),
  ),
  SIGNUP: v.optional(v.literal("open", 'must be "open", or not set')),
  QUOTA_MB: wholeNumber(5000, 1_000_000_000),
  RATE_LIMIT: wholeNumber(6000, 1_000_000_000),
  MEMORY_MB: wholeNumber(512, 1_000_000, 512),
  TRUST_PROXY: wholeNumber(0, 10),
  LOG_LEVEL: v.optional(
    v.picklist(["silent", "error", "info", "debug"], "must be silent, error, info or debug"),
    "info",
  ),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const SETTINGS_HELP: Record<keyof Settings, string> = {
  PORT: "Port to listen on; 0 takes a free one. Default 8080.",
  HOST: "Address to listen on. Default 127.0.0.1.",
  PUBLIC_URL: "The relay's addresses as devices type them, comma-separated.",
  DATA_DIR: "Folder of the embedded SQLite database. Default ./data.",
  DATABASE_URL: "A postgres:// address, to use PostgreSQL instead.",
  WEB_DIR: "Folder of the web app. Default: the one in the package.",
  SIGNUP_CODE: "A new account needs this code, or a live invite.",
  SIGNUP: '"open" lets anyone who reaches the relay make an account.',
  QUOTA_MB: "Megabytes for each account; 0 for no quota. Default 5000.",
  RATE_LIMIT: "Requests a minute for each account; 0 for no limits. Default 6000.",
  MEMORY_MB: "Megabytes that the process may use; past them it answers busy. Default 512.",
  TRUST_PROXY: "How many reverse proxies stand in front. Default 0.",
  LOG_LEVEL: "silent, error, info or debug (a line per request). Default info.",
};

const bare = (host: string) => host.replace(/^\[|\]$/g, "");
const isLoopback = (host: string) =>
  ["localhost", "::1"].includes(bare(host)) || (isIP(host) === 4 && host.startsWith("127."));

const isInside = (folder: string, outer: string) =>
  path.join(path.resolve(folder), path.sep).startsWith(path.join(path.resolve(outer), path.sep));

/** An empty variable counts as unset. A message never repeats a value, which may be a secret. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value);
  const result = v.safeParse(SettingsSchema, Object.fromEntries(given), { abortPipeEarly: true });
  if (!result.success) {
    const faults = result.issues.map((issue) => `${issue.path?.[0].key} ${issue.message}.`);
    throw new SettingsError(faults.join("\n"));
  }

  const { HOST, PUBLIC_URL = [], SIGNUP, SIGNUP_CODE, DATA_DIR, WEB_DIR } = result.output;
  if (WEB_DIR && isInside(DATA_DIR, WEB_DIR)) {
    throw new SettingsError("DATA_DIR must not be inside WEB_DIR, whose files anyone can fetch.");
  }
  if (SIGNUP && SIGNUP_CODE) throw new SettingsError("Set SIGNUP_CODE or SIGNUP=open, not both.");
  const hosts = [HOST, ...PUBLIC_URL.map((origin) => new URL(origin).hostname)];
  if (!hosts.every(isLoopback) && !SIGNUP && !SIGNUP_CODE) {
    throw new SettingsError(
      "Other machines can reach this relay. Set SIGNUP_CODE, or SIGNUP=open to let anyone sign up.",
    );
  }
  return result.output;
}

/**
 * With no sign-up setting, being on this machine is the only credential. A web site that its user
 * has open, or a proxy in front, must not be able to borrow that.
 */
export function acceptsHostAndOrigin(
  { SIGNUP, SIGNUP_CODE }: Settings,
  { host, origin }: IncomingHttpHeaders,
) {
  if (SIGNUP || SIGNUP_CODE) return true;
  const isLocal = (url: string) => URL.canParse(url) && isLoopback(new URL(url).hostname);
  return isLocal(`http://${host}`) && (origin === undefined || isLocal(origin));
}

function isThisMachine(host: string) {
  const addresses = Object.values(networkInterfaces()).flat();
  return isLoopback(host) || addresses.some((own) => own?.address === bare(host));
}

export function policyOf({ PUBLIC_URL, SIGNUP_CODE, QUOTA_MB }: Settings): Policy {
  return {
    signUpCode: SIGNUP_CODE ?? null,
    quotaBytes: QUOTA_MB === 0 ? Number.POSITIVE_INFINITY : QUOTA_MB * 1_000_000,
    // Never the Host header: another relay could send any, to pass on a proof that was meant for it.
    isOwnOrigin: (origin) =>
      PUBLIC_URL?.includes(origin) ??
      (URL.canParse(origin) && isThisMachine(new URL(origin).hostname)),
  };
}
