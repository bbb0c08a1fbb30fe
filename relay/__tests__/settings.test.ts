import { policyOf, readSettings } from "@/relay/settings";

test("by default the relay is on loopback, with a quota and rate limits", () => {
  expect(readSettings({ PORT: "", UNRELATED: "x" })).toEqual({
    HOST: "127.0.0.1",
    PORT: 8080,
    MEMORY_MB: 512,
    DATA_DIR: "data",
    QUOTA_MB: 5000,
    RATE_LIMIT: 6000,
    TRUST_PROXY: 0,
    LOG_LEVEL: "info",
  });
});

test.each([
  [{ PORT: "65536" }, "PORT must be a whole number from 0 to 65535."],
  [{ QUOTA_MB: "5GB" }, "QUOTA_MB must be a whole number"],
  [
    { DATABASE_URL: "mysql://pat:secret@db/relay" },
    /^DATABASE_URL must be a postgres:\/\/ address.$/,
  ],
  [{ PUBLIC_URL: "relay.example.org" }, "PUBLIC_URL must be addresses"],
  [{ PUBLIC_URL: "https://example.org/relay" }, "PUBLIC_URL must be addresses with no path"],
  [{ SIGNUP_CODE: "1234" }, "SIGNUP_CODE must have 8"],
  [{ WEB_DIR: "." }, "DATA_DIR must not be inside WEB_DIR"],
  [{ SIGNUP: "yes" }, 'SIGNUP must be "open"'],
  [{ SIGNUP: "open", SIGNUP_CODE: "long enough" }, "not both"],
  [{ HOST: "0.0.0.0" }, "Set SIGNUP_CODE, or SIGNUP=open"],
  [{ HOST: "127.example.org" }, "Set SIGNUP_CODE, or SIGNUP=open"],
  [{ PUBLIC_URL: "https://relay.example.org" }, "Set SIGNUP_CODE, or SIGNUP=open"],
])("%j is refused", (environment, message) => {
  expect(() => readSettings(environment)).toThrow(message);
});

test("a relay's own addresses are PUBLIC_URL, or else this machine's", () => {
  const origins = [
    "http://localhost:8080",
    "http://[::1]:1",
    "https://a.example",
    "https://b.example",
    "no",
  ];
  const own = (environment) => origins.filter(policyOf(readSettings(environment)).isOwnOrigin);
  expect(own({})).toEqual(origins.slice(0, 2));
  expect(own({ PUBLIC_URL: "https://A.example/, https://c.example", SIGNUP: "open" })).toEqual([
    "https://a.example",
  ]);
});
