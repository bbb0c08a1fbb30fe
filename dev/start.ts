// `npm run dev`: the real app and relay, with a new account of made-up entries to sign in to.
import { createDemoAccount } from "@/dev/demo/account";
import { firstSupportedLanguage } from "@/locales/languages";
import { startRelay } from "@/relay/start";

async function main() {
  // No other setting is read, so that made-up data never reaches a real relay's database.
  const PORT = process.env.PORT ?? "8090";
  const relay = await startRelay({ PORT, DATA_DIR: "dist/dev", WEB_DIR: "dist/web" });
  const { language } = new Intl.Locale(new Intl.DateTimeFormat().resolvedOptions().locale);
  const words = await createDemoAccount(relay.url, {
    language: firstSupportedLanguage([language]),
    region: { system: "metric", currency: "€" },
  });
  const stopped = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  console.log(`The app and its relay are at ${relay.url}

For some months of made-up entries, open ${relay.url}/account and sign in with any email
address. Choose "I already have one", then "Recovery key", and paste these words:

${words}
`);
  await stopped;
  await relay.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
