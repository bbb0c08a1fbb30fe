import { join } from "node:path";
import type { Page } from "@playwright/test";
import Sqlite from "better-sqlite3";
import {
  addPhoto,
  createAccount,
  enterInvite,
  entry,
  invite,
  joinAsNewcomer,
  linkDevice,
  photoOn,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, field } from "./support/locators";
import { storedInBrowser } from "./support/storage";
import { startWatchedRelay } from "./support/watchedRelay";

const PLANTED = {
  name: "Zebra-tracker-7431",
  label: "Quokka-label-2958",
  value: "Narwhal-value-6017",
  note: "Axolotl-note-8842",
  member: "Pangolin-member-3306",
};
/** The relay sees this one and keeps it nowhere. Finding it in the traffic shows that the search works. */
const CONTACT = "marker-5120@example.org";

/** As it is, as hex, and as base64 at each of the three offsets that it can have in a longer text. */
function spellings(secret: Buffer): (Buffer | string)[] {
  const inBase64 = [0, 1, 2].flatMap((skipped) => {
    const whole = secret.subarray(skipped, skipped + 3 * Math.floor((secret.length - skipped) / 3));
    return [whole.toString("base64"), whole.toString("base64url")];
  });
  return [secret, secret.toString("hex"), ...inBase64];
}

const holds = (places: Buffer[], secret: Buffer | string) =>
  spellings(Buffer.from(secret)).some((form) => places.some((place) => place.includes(form)));

/** The names and values in the browser's file of keys. */
async function secretsOf(page: Page) {
  const { keyFile } = await storedInBrowser(page);
  // The database follows a header of expo-sqlite's own.
  const database = new Sqlite(Buffer.from(keyFile, "base64").subarray(4096));
  return database.prepare("select name, value from tracker").raw().all();
}

async function plantTracker(page: Page) {
  await page.goto("/new");
  await button(page, /^Blank/).click();
  await field(page, "Name").fill(PLANTED.name);
  await button(page, "Add field").click();
  await field(page, "Label").fill(PLANTED.label);
  await page.getByRole("radio", { name: "Text", exact: true }).click();
  await button(page, "Done").click();
  await button(page, "Save").click();

  await button(page, "Add entry").click();
  await field(page, PLANTED.label).fill(PLANTED.value);
  await field(page, "Note").fill(PLANTED.note);
  await addPhoto(page, "public/icon.png");
  const photo = await photoOn(page);
  await button(page, "Save").click();
  await expect(entry(page, PLANTED.note)).toBeVisible();
  return { id: new URL(page.url()).pathname.split("/")[2], photo };
}

test("check 5: nothing readable reaches the relay's files, log or traffic", async ({
  newDevice,
}) => {
  const relay = await startWatchedRelay();
  try {
    const open = () => newDevice({ baseURL: relay.url });
    const [owner, laptop, guest] = [await open(), await open(), await open()];
    const { id, photo } = await plantTracker(owner);
    const words = await createAccount(owner, CONTACT);

    const linkCode = await linkDevice(owner, laptop);
    const inviteCode = await invite(owner, id, "Editor");
    await enterInvite(guest, inviteCode);
    await joinAsNewcomer(guest, PLANTED.member);
    await entry(guest, `${PLANTED.value}.*${PLANTED.note}`).click();
    expect(await photoOn(guest)).toEqual(photo);

    const stored = (await Promise.all([owner, laptop, guest].map(secretsOf))).flat();
    const keys = stored
      .filter(([name]) => !name.includes("token"))
      .flatMap(([, value]) => value.match(/[A-Za-z0-9+/]{43}=/g) ?? [])
      .map((key) => Buffer.from(key, "base64"));
    // Two seeds, three device keys and the tracker's key.
    expect(new Set(keys.map((key) => key.toString("hex"))).size).toBeGreaterThanOrEqual(6);

    const middle = Math.floor(photo.length / 2);
    const secrets = [
      ...Object.values(PLANTED),
      ...[linkCode, inviteCode].flatMap((code) => [code, code.replaceAll("-", "")]),
      words.slice(0, 3).join(" "),
      photo.subarray(0, 32),
      photo.subarray(middle, middle + 64),
      ...keys,
    ];
    const [files, log, traffic] = [relay.files(), [relay.log()], relay.traffic];
    const everywhere = [...files, ...log, ...traffic];
    expect(secrets.filter((secret) => holds(everywhere, secret))).toEqual([]);

    const database = new Sqlite(join(relay.dataDir, "relay.db"), { readonly: true });
    const records = database.prepare("select kind, nonce, ciphertext from records").all();
    database.close();
    const kinds = records.map(({ kind }) => kind);
    expect(kinds.sort()).toEqual(["entry", "field", "photoMeta", "tracker"]);

    // The same search finds what is there: in the open, compressed on its way, and inside base64.
    expect([files, log, traffic].map((place) => holds(place, CONTACT))).toEqual([
      false,
      false,
      true,
    ]);
    expect(holds(log, "/records")).toBe(true);
    for (const { ciphertext } of records) {
      const part = Buffer.from(ciphertext, "base64").subarray(7, 39);
      expect(holds(files, part) && holds(traffic, part)).toBe(true);
    }
  } finally {
    await relay.stop();
  }
});
