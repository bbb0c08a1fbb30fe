// Lays a record's properties out as a list, with ids as bytes, so that no name is sealed.
import { toHex } from "@exodus/bytes/hex.js";
import {
  packUserId,
  packUuid,
  packUuidList,
  unpackUserId,
  unpackUuid,
  unpackUuidList,
} from "@/services/crypto/packedIds";

type Content = Record<string, unknown>;

interface Form {
  /** Undefined if this form cannot hold the value exactly. */
  pack(value: unknown, content: Content): unknown;
  /** Undefined if it is malformed. `content` holds the properties that come before this one. */
  unpack(packed: unknown, content: Content): unknown;
}

/** UTF-8 has no half of a surrogate pair, and its decoders drop a leading byte order mark. */
const LOST_IN_UTF8 = /^\ufeff|[\ud800-\udfff]/u;

const isText = (value: unknown) => typeof value === "string" && !LOST_IN_UTF8.test(value);
const isBytes = (value: unknown): value is Uint8Array => ArrayBuffer.isView(value);
const isWhole = (value: unknown): value is number => Number.isSafeInteger(value);
const isObject = (value: unknown): value is Content =>
  typeof value === "object" && value !== null && !Array.isArray(value);
const isPair = (value: unknown): value is [unknown, unknown] =>
  Array.isArray(value) && value.length === 2;
const ifAllDefined = (items: unknown[]) => (items.includes(undefined) ? undefined : items);

const isPlain = (value: unknown) =>
  Number.isFinite(value) ||
  isText(value) ||
  typeof value === "boolean" ||
  (Array.isArray(value) && value.every(isText));
const ifPlain = (value: unknown) => (isPlain(value) ? value : undefined);
const plain: Form = { pack: ifPlain, unpack: ifPlain };

const idForm = (pack: (id: string) => unknown, unpack: (hex: string) => unknown): Form => ({
  pack: (id) => (typeof id === "string" ? pack(id) : undefined),
  unpack: (bytes) => (isBytes(bytes) ? unpack(toHex(bytes)) : undefined),
});
const uuid = idForm(packUuid, unpackUuid);
const userId = idForm(packUserId, unpackUserId);

const listOf = (form: Form): Form => {
  const each = (convert: Form["pack"]) => (list: unknown, content: Content) =>
    Array.isArray(list) ? ifAllDefined(list.map((item) => convert(item, content))) : undefined;
  return { pack: each(form.pack), unpack: each(form.unpack) };
};

const sinceStart: Form = {
  pack: (time, { occurredAt: start }) =>
    isWhole(time) && isWhole(start) && isWhole(time - start) ? time - start : undefined,
  unpack: (elapsed, { occurredAt: start }) =>
    isWhole(elapsed) && isWhole(start) ? start + elapsed : undefined,
};

const pause: Form = {
  pack: (span) =>
    isObject(span) && Object.keys(span).length === 2
      ? ifAllDefined([span.from, span.to].map(ifPlain))
      : undefined,
  unpack: (pair) =>
    isPair(pair) && pair.every(isPlain) ? { from: pair[0], to: pair[1] } : undefined,
};

/** A device and a user. Null stands for the record's author, or for whoever logged it. */
const editor: Form = {
  pack(pair, content) {
    if (!isPair(pair)) return undefined;
    const [device, user] = pair;
    return ifAllDefined([
      device === content.authorDeviceId ? null : uuid.pack(device, content),
      user === content.loggedBy ? null : userId.pack(user, content),
    ]);
  },
  unpack(pair, content) {
    if (!isPair(pair)) return undefined;
    const [device, user] = pair;
    return ifAllDefined([
      device === null ? content.authorDeviceId : uuid.unpack(device, content),
      user === null ? content.loggedBy : userId.unpack(user, content),
    ]);
  },
};

/** The ids in order, then their values. */
const byId: Form = {
  pack(values) {
    if (!isObject(values)) return undefined;
    const ids = Object.keys(values).sort();
    return ifAllDefined([
      packUuidList(JSON.stringify(ids)),
      ...ids.map((id) => ifPlain(values[id])),
    ]);
  },
  unpack(packed) {
    if (!Array.isArray(packed) || !isBytes(packed[0])) return undefined;
    const [ids, list] = [unpackUuidList(toHex(packed[0])), packed.slice(1)];
    if (ids?.length !== list.length || !list.every(isPlain)) return undefined;
    const values: Content = {};
    ids.forEach((id, at) => {
      values[id] = list[at];
    });
    return values;
  },
};

/**
 * Sealed records depend on this order, and a release refuses a longer list: never change it. The
 * rarest come last, since empty places at the end are left out.
 */
const FORMS = Object.entries({
  version: plain,
  authorDeviceId: uuid,
  occurredAt: plain,
  utcOffset: plain,
  loggedBy: userId,
  values: byId,
  endedAt: sinceStart,
  note: plain,
  editedBy: editor,
  lineage: byId,
  plannedFor: plain,
  skipped: plain,
  importedFrom: listOf(plain),
  photoIds: listOf(uuid),
  pauses: listOf(pause),
}).map(([name, form], index) => ({ name, form, place: index + 1 }));
const FORM_BY_NAME = new Map(FORMS.map((one) => [one.name, one]));

/** The list starts with the JSON of every property that has no place, or does not fit its own. */
export function packProperties(content: Content): unknown[] {
  const list: unknown[] = [null];
  const others: [string, unknown][] = [];
  for (const name in content) {
    const value = content[name];
    if (value === undefined) continue;
    const known = FORM_BY_NAME.get(name);
    const packed = known?.form.pack(value, content);
    if (known && packed !== undefined) list[known.place] = packed;
    else others.push([name, value]);
  }
  if (others.length > 0) list[0] = JSON.stringify(Object.fromEntries(others));
  return list;
}

/** Undefined or an error if it is malformed. The result holds only what JSON could. */
export function unpackProperties(list: unknown): Content | undefined {
  if (!Array.isArray(list) || list.length > FORMS.length + 1) return undefined;
  const content: unknown =
    list[0] === null ? {} : typeof list[0] === "string" && JSON.parse(list[0]);
  if (!isObject(content)) return undefined;
  for (const { name, form, place } of FORMS) {
    if (place >= list.length) break;
    if (list[place] === null) continue;
    content[name] = form.unpack(list[place], content);
    if (content[name] === undefined) return undefined;
  }
  return content;
}
