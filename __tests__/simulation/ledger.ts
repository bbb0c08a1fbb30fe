// What the people did and what was done to them, written down without asking sync anything.

/** The kinds of record whose edits each carry a text that no other edit has. */
export const TEXT_OF = { entry: "note", tracker: "name", field: "label" };

export const recordKey = (trackerId, kind, id) => `${trackerId}/${kind}/${id}`;
export const keyOfRow = (kind, row) => recordKey(row.trackerId ?? row.id, kind, row.id);

/** Names a record whichever id its tracker has moved to. Each tracker has a color of its own. */
export const lastingKey = (kind, { id, color }) => `${kind}/${kind === "tracker" ? color : id}`;

export const isVersionIn = (edit, row) =>
  edit.updatedAt === row.updatedAt &&
  edit.deviceId === row.authorDeviceId &&
  edit.isDeletion === row.deleted;

export function createLedger() {
  const ledger = {
    /** Counts events, so that they can be put in order whatever the clocks say. */
    moment: 0,
    /** By `lastingKey`, every saved edit. `next` lists those that were made with it on screen. */
    edits: new Map(),
    /** By id: what it shows, who added it, and whether anyone removed it on purpose. */
    photos: new Map(),
    /** Record versions, as `key@updatedAt`, that the relay took. */
    stored: new Set(),
    /** By `device name/tracker`, when the device was last seen to lose the tracker, or its pen. */
    lostAt: new Map(),
    silencedAt: new Map(),
    /** By `person/tracker`. */
    joinedAt: new Map(),
    /** By `account/tracker`. */
    revokedAt: new Map(),
    leftAt: new Map(),
    /** By id, the color of each tracker that has been seen. Those that were deleted go by color. */
    colors: new Map(),
    deletedTrackers: new Set(),
    /** By user id, whose account it is; and by person, the account that they entered last. */
    people: new Map(),
    newestAccounts: new Map(),
    /** Those that came back from Recently deleted under a new id. */
    copiedTrackers: new Set(),
    /** A long absence or a clock that is months off lets tombstones expire. */
    mayForgetDeletions: false,
    hasMisuse: false,

    wasDeleted: (trackerId) => ledger.deletedTrackers.has(ledger.colors.get(trackerId)),
    knows: (id) => ledger.photos.has(id) || ledger.edits.has(lastingKey("entry", { id })),

    stamp(times, ...names) {
      times.set(names.join("/"), ++ledger.moment);
    },

    /** `before` is the row that the device held when the user saved `row`. */
    noteEdit(device, kind, row, before, marks = {}) {
      const key = keyOfRow(kind, row);
      const edits = ledger.edits.get(lastingKey(kind, row)) ?? [];
      const edit = {
        key,
        kind,
        trackerId: row.trackerId ?? row.id,
        device,
        deviceId: row.authorDeviceId,
        updatedAt: row.updatedAt,
        isDeletion: row.deleted,
        text: row[TEXT_OF[kind]],
        photoIds: row.photoIds ?? [],
        moment: ++ledger.moment,
        isByOwner: device.roles?.get(row.trackerId ?? row.id) !== "editor",
        isOwnEntry: ledger.people.get(row.loggedBy) === device.person,
        next: [],
        ...marks,
      };
      // A first invite also revises a tracker's row, and leaves its name.
      const wasSeen = (one) =>
        kind === "tracker" ? one.text === before.name : isVersionIn(one, before);
      for (const seen of before ? edits.filter(wasSeen) : []) seen.next.push(edit);
      ledger.edits.set(lastingKey(kind, row), [...edits, edit]);
    },
  };
  return ledger;
}
