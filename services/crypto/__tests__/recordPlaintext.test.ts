import { encode } from "@msgpack/msgpack";
import fc from "fast-check";
import { fromPlaintext, toPlaintext } from "@/services/crypto/recordPlaintext";

const RUNS = { seed: 1, numRuns: 500 };
const DEVICE = "51580000-aaaa-4aaa-8aaa-aaaaaaaaaaaa";
const USER = "b".repeat(40);

function read(bytes) {
  try {
    return fromPlaintext(bytes).content;
  } catch {
    return undefined;
  }
}

test("the packed layout never changes, or sealed records would not open", () => {
  const entry = {
    version: 2,
    authorDeviceId: DEVICE,
    occurredAt: 1_700_000_000_000,
    utcOffset: 60,
    loggedBy: USER,
    values: {
      "51580001-cccc-4ccc-8ccc-cccc00000001": "sleep",
      "51580001-cccc-4ccc-8ccc-cccc10000002": 90,
    },
    endedAt: 1_700_000_100_000,
    note: "😴",
    editedBy: [DEVICE, USER],
    lineage: { "51580000-dddd-4ddd-8ddd-dddddddddddd": 7 },
    plannedFor: 8,
    skipped: true,
    importedFrom: ["tag", 9],
    photoIds: ["51580002-eeee-4eee-8eee-eeeeeeeeeeee"],
    pauses: [{ from: 1, to: 11 }],
    later: {},
  };
  const bytes = Buffer.from(toPlaintext(entry, "packed"));
  expect(bytes.toString("base64")).toMatchInlineSnapshot(
    `"3AAQrHsibGF0ZXIiOnt9fQLEEFFYAACqqkqqiqqqqqqqqqrPAAABi8/laAA8xBS7u7u7u7u7u7u7u7u7u7u7u7u7u5PEFgBRWAABzMxMzIzMzMwAAAABDBAAAAKlc2xlZXBazgABhqCk8J+YtJLAwJLEEQBRWAAA3d1N3Y3d3d3d3d3dBwjDkqN0YWcJkcQQUVgAAu7uTu6O7u7u7u7u7pGSAQsgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgICAgIA=="`,
  );
  expect(read(bytes)).toEqual(entry);
});

test("packing gives back what JSON would, whatever a property holds", () => {
  const text = fc.oneof(
    fc.string({ unit: "binary" }),
    fc.constantFrom("\ud83d", `\ufeff${"x".repeat(300)}`, "long".repeat(300)),
  );
  const id = fc.oneof(fc.uuid(), fc.constantFrom(DEVICE, DEVICE.toUpperCase(), USER, "__proto__"));
  const number = fc.oneof(fc.maxSafeInteger(), fc.double());
  const simple = fc.oneof(text, id, number, fc.jsonValue({ maxDepth: 2 }));
  const anything = fc.oneof(
    simple,
    fc.array(simple, { maxLength: 3 }),
    fc.tuple(id, id),
    fc.dictionary(id, simple, { maxKeys: 3 }),
    fc.array(fc.record({ from: number, to: number, why: text }, { requiredKeys: ["from"] })),
  );
  const name = fc.constantFrom(
    ...["authorDeviceId", "occurredAt", "endedAt", "loggedBy", "values", "note", "editedBy"],
    ...["photoIds", "pauses", "later", "__proto__"],
  );
  fc.assert(
    fc.property(fc.dictionary(name, anything), (content) => {
      expect(read(toPlaintext(content, "packed"))).toEqual(JSON.parse(JSON.stringify(content)));
    }),
    RUNS,
  );
});

const ONE_ID = new Uint8Array(17);
const withValues = (...values) => [null, 1, null, null, null, null, values];

test("a list with only a version and a value is well formed", () => {
  const values = { "00000000-0000-0000-0000-000000000000": 1 };
  expect(read(encode(withValues(ONE_ID, 1)))).toEqual({ version: 1, values });
});

test.each([
  ["bytes as a value", withValues(ONE_ID, new Uint8Array(1))],
  ["a date as a value", withValues(ONE_ID, new Date(0))],
  ["NaN as a value", withValues(ONE_ID, Number.NaN)],
  ["an id with no value", withValues(ONE_ID)],
  ["a short first id", withValues(new Uint8Array(15), 1)],
  ["a first id that shares a byte", withValues(new Uint8Array(16).fill(1), 1)],
  ["a short device id", [null, 1, new Uint8Array(15)]],
  ["other properties that are a list", ["[1]", 1]],
  ["more places than there are", Array(17).fill(null)],
  ["a large record in lists", [null, Array(5).fill("x".repeat(200))]],
])("%s is malformed", (_, list) => {
  expect(read(encode(list))).toBeUndefined();
});
