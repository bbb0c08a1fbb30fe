// A newer release may use a field type or a form of value that this one lacks. The row then holds
// what this release can show, and its `extra` holds the rest, which goes back into the record when
// an edit here seals it again.
import { FIELD_TYPES } from "@/constants/model";
import type { RecordKind } from "@/protocol/records";
import { type Content, isContent, isFieldValue } from "@/services/sync/records/shapes";

interface Split {
  known: Content;
  extra: Content | null;
}

/** A field of an unknown type is not asked for here, as if archived, and its values still show. */
function splitField(plain: Content): Split {
  const {
    label,
    sortIndex,
    version: _version,
    authorDeviceId: _author,
    lineage: _lineage,
    ...settings
  } = plain;
  if (typeof plain.type !== "string" || (FIELD_TYPES as readonly string[]).includes(plain.type)) {
    return { known: plain, extra: null };
  }
  return {
    known: { label, sortIndex, type: "text", archived: true },
    extra: { archived: false, ...settings },
  };
}

function splitValues(plain: Content): Split {
  const { values } = plain;
  if (!isContent(values) || Object.values(values).every(isFieldValue)) {
    return { known: plain, extra: null };
  }
  const those = (isKnown: boolean) =>
    Object.fromEntries(Object.entries(values).filter(([, one]) => isFieldValue(one) === isKnown));
  return { known: { ...plain, values: those(true) }, extra: { values: those(false) } };
}

export const splitNewerContent = (kind: RecordKind, plain: Content): Split => {
  if (kind === "field") return splitField(plain);
  return kind === "entry" || kind === "timer" ? splitValues(plain) : { known: plain, extra: null };
};

/** The reverse, which also returns the properties that this release has never heard of. */
export function joinNewerContent(kind: RecordKind, known: Content, extra: Content): Content {
  if (kind === "field" && extra.type) return { ...known, ...extra };
  const joined = { ...extra, ...known };
  if (isContent(extra.values) && isContent(known.values)) {
    joined.values = { ...extra.values, ...known.values };
  }
  return joined;
}

/** The type that a field has in its sealed record. */
export const sealedTypeOf = (field: { type?: unknown; extra: Content | null }): unknown =>
  field.extra?.type ?? field.type;
