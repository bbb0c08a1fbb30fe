// What each kind of record holds. A pulled record is checked for shape, so that no member can crash
// another's screens, and never against the rules of a form, which may have changed since.

import * as v from "valibot";
import { goalSchema } from "@/constants/goals";
import { LIMITS } from "@/constants/limits";
import { FIELD_DEFAULTS, FIELD_TYPES } from "@/constants/model";
import { scheduleSchema } from "@/constants/scheduleSchema";
import type { RecordKind } from "@/protocol/records";

type Check = (value: unknown) => boolean;
export type Content = Record<string, unknown>;

// Entries come by the hundred thousand, so their checks are plain functions.
const text: Check = (value) => typeof value === "string";
const flag: Check = (value) => typeof value === "boolean";
const number: Check = Number.isFinite;
const whole =
  (min: number, max: number): Check =>
  (value) =>
    Number.isInteger(value) && Number(value) >= min && Number(value) <= max;
const orNull =
  (check: Check): Check =>
  (value) =>
    value === null || check(value);
const oneOf =
  (choices: readonly unknown[]): Check =>
  (value) =>
    choices.includes(value);
const listOf =
  (check: Check): Check =>
  (value) =>
    Array.isArray(value) && value.every(check);
export const isContent = (value: unknown): value is Content =>
  typeof value === "object" && value !== null && !Array.isArray(value);
const mapOf =
  (check: Check): Check =>
  (value) =>
    isContent(value) && Object.values(value).every(check);
const schema =
  (expected: v.GenericSchema): Check =>
  (value) =>
    v.is(expected, value);

const EARLIEST = Date.UTC(1000, 0, 1);
// Leaves room for later edits, whose times must still have four-digit years.
const LATEST = Date.UTC(9000, 0, 1);
const isInstant: Check = (value) =>
  typeof value === "number" && value >= EARLIEST && value <= LATEST;
export const isLineage = orNull(mapOf(number));
export const isVersion = whole(0, Number.MAX_VALUE);

/** Unknown properties are kept, and one that nests deep enough would overflow the stack when stored. */
export const isShallow = (value: unknown, levels = 16): boolean =>
  typeof value !== "object" ||
  value === null ||
  (levels > 0 && Object.values(value).every((inner) => isShallow(inner, levels - 1)));

const texts = listOf(text);
const offset = whole(-24 * 60, 24 * 60);
export const isFieldValue: Check = (value) =>
  text(value) || number(value) || flag(value) || texts(value);
const values = mapOf(isFieldValue);
const instant = v.custom(isInstant);
const color = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i));
const optionLook = v.object({ icon: v.optional(v.string()), color: v.optional(color) });
const ratingBound = orNull(whole(0, LIMITS.ratingMax));

interface Shape {
  checks: Record<string, Check>;
  /** Default values. A property that has its default is left out of the sealed record. */
  usual: Content;
  /** With `usual`, the content of a tombstone's row. */
  blank: Content;
  /** The columns that are this device's own, for a row that is new here. */
  own: Content;
  isCoherent?(content: Content): boolean;
}

export const SHAPES: Record<RecordKind, Shape> = {
  tracker: {
    checks: {
      name: text,
      icon: text,
      color: schema(color),
      templateKey: text,
      dayStartHour: whole(0, 23),
      schedules: schema(v.array(scheduleSchema)),
      goals: orNull(schema(v.array(goalSchema))),
      details: orNull(mapOf((value) => text(value) || number(value))),
      homeFigure: orNull(text),
      createdAt: isInstant,
      ownerLabel: orNull(text),
    },
    usual: { goals: null, details: null, homeFigure: null, ownerLabel: null },
    blank: {
      name: "",
      icon: "",
      color: "#000000",
      templateKey: "none",
      dayStartHour: 0,
      schedules: [],
      createdAt: 0,
    },
    own: {
      keyId: null,
      ownerUserId: null,
      shared: false,
      kindFieldId: null,
      hasPackedRecords: false,
      trashedAt: null,
    },
  },
  field: {
    checks: {
      key: orNull(text),
      label: text,
      type: oneOf(FIELD_TYPES),
      unit: orNull(text),
      options: texts,
      optionLabels: mapOf(text),
      optionLooks: orNull(mapOf(schema(optionLook))),
      defaultValue: orNull(isFieldValue),
      min: orNull(number),
      max: orNull(number),
      required: flag,
      showWhen: orNull(
        schema(
          v.object({
            fieldId: v.string(),
            options: v.array(v.string()),
            optionalFor: v.array(v.string()),
          }),
        ),
      ),
      aggregate: oneOf(["total", "reading"]),
      faces: flag,
      money: orNull(flag),
      sortIndex: number,
      archived: flag,
    },
    usual: FIELD_DEFAULTS,
    blank: { label: "", type: "text", sortIndex: 0 },
    own: {},
    isCoherent: ({ type, min, max }) =>
      type !== "rating" ||
      (ratingBound(min) && ratingBound(max) && Number(min ?? 1) <= Number(max ?? 5)),
  },
  entry: {
    checks: {
      occurredAt: isInstant,
      endedAt: orNull(isInstant),
      pauses: orNull(schema(v.array(v.object({ from: v.number(), to: v.number() })))),
      utcOffset: offset,
      values,
      note: text,
      photoIds: texts,
      skipped: flag,
      plannedFor: orNull(isInstant),
      loggedBy: orNull(text),
    },
    usual: {
      endedAt: null,
      pauses: null,
      note: "",
      photoIds: [],
      skipped: false,
      plannedFor: null,
      loggedBy: null,
    },
    blank: { occurredAt: 0, utcOffset: 0, values: {} },
    own: { kind: null, trashedAt: null, importId: null },
  },
  photoMeta: {
    checks: { entryId: text, width: number, height: number },
    usual: {},
    blank: { entryId: "", width: 0, height: 0 },
    own: { localPath: null, blobUrl: null, uploadState: "uploaded" },
  },
  timer: {
    checks: {
      fieldId: text,
      startedAt: isInstant,
      utcOffset: offset,
      state: oneOf(["running", "stopped"]),
      segments: schema(
        v.pipe(
          v.array(
            v.object({
              fieldId: v.string(),
              from: instant,
              to: v.nullable(instant),
              originalFrom: v.optional(instant),
            }),
          ),
          v.nonEmpty(),
        ),
      ),
      values,
      startedBy: orNull(text),
    },
    usual: { startedBy: null },
    blank: { fieldId: "", startedAt: 0, utcOffset: 0, state: "stopped", segments: [], values: {} },
    own: {},
  },
};

/** The properties that this release knows and sends. */
export function contentOf(kind: RecordKind, row: object): Content {
  const content: Content = {};
  for (const name in SHAPES[kind].checks) content[name] = (row as Content)[name];
  return content;
}

/** Every synced property at its empty value: the content of an erased record's row. */
export const blankContent = (kind: RecordKind): Content => ({
  ...SHAPES[kind].usual,
  ...SHAPES[kind].blank,
});
