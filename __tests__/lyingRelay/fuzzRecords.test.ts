import { buffer } from "node:stream/consumers";
import { toBase64 } from "@exodus/bytes/base64.js";
import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import fc from "fast-check";
import { openContent } from "@/__tests__/helpers/openContent";
import { edit, jot, newPhoto, sharedBaby, storedOnRelay } from "@/__tests__/helpers/syncScenes";
import { loadTracker, log, valuesOf } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { countEntriesByDay } from "@/db/calendar";
import { bindingOf } from "@/services/crypto/cipher";
import { exportTracker } from "@/services/csv/export";
import { RANGES } from "@/services/insights/periods";
import { loadInsights } from "@/services/insights/sections";
import { loadHeadline, loadSummary } from "@/services/insights/summary";
import { loadHistoryPage } from "@/services/logging/historyPage";
import { listClashes } from "@/services/medicines/clashes";
import { listDue } from "@/services/schedules/due";
import { saveSchedule } from "@/services/schedules/save";
import { openRow } from "@/services/sync/records/sealing";
import { listRunningTimers, startTimer, stopTimer } from "@/services/timers/timers";
import { MANY_RUNS, RUNS, spliced, splices } from "./fuzzing";
import { newestKeyOf, recordOf, syncWith } from "./lies";

let world, owner, bob, baby, key, records;
beforeAll(async () => {
  ({ world, owner, bob, baby } = await sharedBaby());
  await log(bob.ctx, baby, { type: "sleep", duration: 3600 }, undefined, {
    photos: [await newPhoto(bob, "jpeg")],
  });
  await log(bob.ctx, baby, { type: "bottle", amount: 90 });
  await startTimer(bob.ctx, baby.id, valuesOf(baby, { type: "sleep" }));
  for (const rule of [
    { type: "interval", hours: 0.25 },
    { type: "daily", times: [420] },
  ]) {
    await saveSchedule(owner.ctx, baby.id, {
      id: owner.ctx.newId(),
      label: "Due",
      match: [],
      values: {},
      rule,
    });
  }
  await world.sync(bob, owner);
  key = await newestKeyOf(bob, baby.id);
  records = await storedOnRelay(world, "records", baby.id);
});

test("a sealed record opens only exactly as it was sealed", () => {
  const parts = ["recordId", "trackerId", "kind", "nonce", "ciphertext", "updatedAt"];
  const change = fc.tuple(fc.nat(), fc.constantFrom(...parts), splices("grapheme-ascii"));
  fc.assert(
    fc.property(change, ([index, part, splice]) => {
      const record = records[index % records.length];
      const changed = { ...record, [part]: spliced(record[part], ...splice) };
      expect(openRow(new Map([[1, key]]), changed) !== null).toBe(changed[part] === record[part]);
    }),
    MANY_RUNS,
  );
});

describe("whatever a member seals", () => {
  /** Any bytes at all, under the true key. */
  function sealBytes(record, plain) {
    const { trackerId, kind, recordId, keyGeneration, updatedAt, deleted } = record;
    const binding = bindingOf(
      "record",
      trackerId,
      kind,
      recordId,
      keyGeneration,
      updatedAt,
      deleted,
    );
    const nonce = crypto.getRandomValues(new Uint8Array(24));
    const sealed = xchacha20poly1305(key, nonce, Buffer.from(binding)).encrypt(Buffer.from(plain));
    return { ...record, nonce: toBase64(nonce), ciphertext: toBase64(sealed) };
  }

  const nested = (depth) => `${"[".repeat(depth)}${"]".repeat(depth)}`;
  const EXTREMES = [
    "1e308",
    "-1e308",
    "1e999",
    "-1",
    "0",
    "0.5",
    "2e14",
    "-3e13",
    "9007199254740993",
  ];
  const ODDITIES = [
    '"\\u0000"',
    '"\\ud800"',
    '"__proto__"',
    '{"__proto__":1}',
    '{"toJSON":1}',
    "[[]]",
  ];
  const oddJson = fc.oneof(
    fc.constantFrom(...EXTREMES),
    fc.constantFrom(...ODDITIES),
    fc.json({ maxDepth: 2 }),
  );

  const pathsIn = (value) =>
    typeof value === "object" && value !== null
      ? [...Object.keys(value), "unknown"].flatMap((name) => [
          [name],
          ...pathsIn(value[name]).map((path) => [name, ...path]),
        ])
      : [];

  /** The record's plaintext with `json` in one of its places, as a version that wins. */
  let version = 10;
  function withPart(record, place, json) {
    const plain = { ...openContent(key, record), version: ++version };
    const paths = pathsIn(plain);
    const path = Array.isArray(place) ? place : paths[place % paths.length];
    path.slice(0, -1).reduce((inner, name) => inner[name], plain)[path.at(-1)] = "<part>";
    return JSON.stringify(plain).replace('"<part>"', () => json);
  }

  async function readEveryScreen({ ctx }) {
    const tracker = await loadTracker(ctx, baby.id);
    await ctx.db.read(async (session) => {
      for (const load of [loadSummary, loadHeadline, listDue, listClashes])
        await load(session, tracker);
      await loadHistoryPage(session, tracker, { limit: 40 });
      const today = Math.floor(session.now / 86_400_000);
      const month = { from: today - 30, to: today };
      for (const range of RANGES)
        await loadInsights(session, tracker, { range, back: 0, weekStart: 1 });
      await countEntriesByDay(session, [tracker], month);
    });
    await buffer(exportTracker(ctx, tracker).parts);
  }

  async function expectNoHarm(record, plain) {
    await syncWith(owner, { records: [sealBytes(record, plain)] });
    await readEveryScreen(owner);
    const whole = JSON.stringify({ ...openContent(key, record), version: ++version });
    await syncWith(owner, { records: [sealBytes(record, whole)] });
  }

  test.each(["entry", "timer", "photoMeta", "field", "tracker"])(
    "as a %s stops neither sync nor a screen",
    (kind) =>
      fc.assert(
        fc.asyncProperty(fc.nat(), fc.nat(), oddJson, (index, place, json) => {
          const ofKind = records.filter((record) => record.kind === kind);

          const real = ofKind[index % ofKind.length];
          const plain = withPart(real, place, json);
          // An odd version would outrank all later runs. Those are tried below.
          fc.pre(JSON.parse(plain).version === version);
          return expectNoHarm(real, plain);
        }),
        RUNS,
      ),
  );

  test.each([
    ["a sleep in the year 8307", () => ["occurredAt"], "2e14"],
    ["a sleep in the year 1019", () => ["occurredAt"], "-3e13"],
    ["a sleep that ends in 8307", () => ["endedAt"], "2e14"],
    [
      "a sleep of 300 million years",
      () => ["values", Object.keys(valuesOf(baby, { duration: 1 }))[0]],
      "9e15",
    ],
  ])("as %s stalls no screen", (_, path, json) => {
    const sleep = records.find((record) => openContent(key, record).photoIds);
    return expectNoHarm(sleep, withPart(sleep, path(), json));
  });

  test("as bytes that are no JSON object is hidden", () =>
    fc.assert(
      fc.property(fc.oneof(fc.uint8Array(), oddJson), (plain) => {
        expect(openRow(new Map([[1, key]]), sealBytes(records[0], plain))).toBeNull();
      }),
      MANY_RUNS,
    ));

  test.each([
    ["nested 100,000 deep", ["unknown"], nested(100_000)],
    ["at the largest version", ["version"], "1e308"],
    ["at the largest whole version", ["version"], "9007199254740991"],
    ["with a property named __proto__", ["unknown"], '1,"__proto__":{"deleted":true}'],
  ])("an entry %s can still be edited, for everyone", async (note, path, json) => {
    const entry = await jot(bob, baby, "odd");
    await world.sync(bob, owner);
    const real = await recordOf(world, entry);
    const odd = { ...sealBytes(real, withPart(real, path, json)), replaces: real.nonce };
    await bob.engine.ask(({ relay }) => relay.push({ records: [odd] }));
    await world.sync(owner, bob);
    await edit(owner, entry, { note });
    await world.sync(owner, bob);
    expect(await notesOn(bob, baby.id)).toContain(note);
  });

  test("as a timer stops into an entry that the others can read", () =>
    fc.assert(
      fc.asyncProperty(fc.nat(), oddJson, async (place, json) => {
        const real = records.find(({ kind }) => kind === "timer");
        const id = crypto.randomUUID();
        await syncWith(owner, {
          records: [sealBytes({ ...real, recordId: id }, withPart(real, place, json))],
        });
        const running = await owner.ctx.db.read((session) => listRunningTimers(session, baby.id));
        if (!running.some((timer) => timer.id === id)) return;
        await stopTimer(owner.ctx, { id, trackerId: baby.id });
        await owner.sync();
        const stopped = await recordOf(world, { id, trackerId: baby.id });
        expect(openRow(new Map([[1, key]]), stopped)).not.toBeNull();
      }),
      RUNS,
    ));
});
