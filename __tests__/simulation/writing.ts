// What people do in a tracker. Each save that succeeds goes into the ledger.
import { FIELD_DEFAULTS } from "@/constants/model";
import { selectRows } from "@/db/rows";
import { TABLES } from "@/db/sync/queue";
import { openEntry, saveEdits } from "@/services/logging/edits";
import { saveEntry } from "@/services/logging/entries";
import { restoreTracker } from "@/services/logging/trackerTrash";
import { deleteEntry, restoreEntry } from "@/services/logging/trash";
import { writePhoto } from "@/services/photos/photoFiles";
import { answerOldEntries, listOldEntriesQuestions } from "@/services/sync/recovery/refetch";
import { listTrackersThatDiffer, matchOthers } from "@/services/sync/recovery/viewers";
import {
  discardTimer,
  listRunningTimers,
  pauseTimer,
  startTimer,
  stopTimer,
} from "@/services/timers/timers";
import { createTracker, deleteTracker, updateTracker } from "@/services/trackers/trackers";
import {
  dismissReplacedVersion,
  listReplacedVersions,
  restoreReplacedVersion,
} from "@/services/versions/conflicts";
import { keyOfRow, lastingKey, recordKey, TEXT_OF } from "./ledger";

export const rowsOn = (device, kind, clause = "") =>
  device.read((session) => selectRows(session, TABLES[kind], clause));

/** Notes the rows that `work` changed. Nothing else writes meanwhile: the network is held. */
async function save(world, device, kinds, work, marks) {
  const read = () => Promise.all(kinds.map((kind) => rowsOn(device, kind)));
  const before = await read();
  await world.attempt(work);
  for (const [index, rows] of (await read()).entries()) {
    const kind = kinds[index];
    for (const row of rows) {
      const old = before[index].find((one) => keyOfRow(kind, one) === keyOfRow(kind, row));
      if (old?.updatedAt === row.updatedAt && old.deleted === row.deleted) continue;
      if (kind === "tracker" && row.deleted) continue;
      const what = row.deleted ? "deleted" : `"${row[TEXT_OF[kind]]}" ${row.photoIds ?? ""}`;
      world.say(`  saved ${keyOfRow(kind, row)} ${what} v${row.version} at ${row.updatedAt}`);
      if (row.deleted) noteRemoved(world, old?.photoIds ?? []);
      world.ledger.noteEdit(device, kind, row, old, marks);
    }
  }
}

/** A photo that comes back has a new id and its old file. */
async function followPhotos({ ledger }, device, work) {
  const before = await rowsOn(device, "photoMeta");
  const held = await device.read(({ query }) =>
    query("select photoId, localPath from heldPhotos", []),
  );
  await work();
  const files = [...held, ...before.map(({ id, localPath }) => [id, localPath])];
  for (const { id, localPath } of await rowsOn(device, "photoMeta")) {
    const [oldId] = files.find(([, path]) => path && path === localPath) ?? [];
    if (!ledger.photos.has(id) && oldId) {
      ledger.photos.set(id, { text: ledger.photos.get(oldId).text, device, moment: ledger.moment });
    }
  }
}

async function takePhoto({ ledger, newText }, device) {
  const [id, text] = [device.ctx.newId(), newText()];
  ledger.photos.set(id, { text, device, moment: ledger.moment });
  const localPath = await writePhoto(device.ctx, new TextEncoder().encode(text));
  return { id, localPath, width: 4, height: 3 };
}

function noteRemoved({ ledger }, photoIds) {
  for (const id of photoIds) ledger.photos.get(id).isRemoved = true;
}

const pickTracker = async (world, device, isFit = () => true) =>
  world.dice.pick((await world.trackersOn(device)).filter(isFit));
export const pickOwned = (world, device) =>
  pickTracker(world, device, ({ role }) => role === "owner");

/** Mostly one of the first few, so that people collide. */
async function pickEntry({ dice }, device, clause = "where deleted = 0") {
  const rows = await rowsOn(device, "entry", `${clause} order by occurredAt, id`);
  return dice.pick(dice.chance(0.7) ? rows.slice(0, 2) : rows);
}

const withEntry = (clause, act) => async (world, device) => {
  const entry = await pickEntry(world, device, clause);
  if (entry) await act(world, device, entry);
};

const inEditor = (change) =>
  withEntry(undefined, (world, device, { trackerId, id }) =>
    save(world, device, ["entry"], async () => {
      const { opened } = await device.read((session) => openEntry(session, trackerId, id));
      const photos = await change(world, device, opened.photos);
      await saveEdits(device.ctx, trackerId, opened, { ...opened, note: world.newText(), photos });
      noteRemoved(
        world,
        opened.photos.filter((photo) => !photos.includes(photo)).map((photo) => photo.id),
      );
    }),
  );

const withReplaced = (act) => async (world, device) => {
  const version = world.dice.pick(await device.read(listReplacedVersions));
  if (version) await act(world, device, version);
};

export const newTracker = (world, device) =>
  save(world, device, ["tracker", "field"], () =>
    createTracker(device.ctx, {
      name: world.newText(),
      icon: "baby",
      color: `#${String(++world.ledger.moment).padStart(6, "0")}`,
      templateKey: "none",
      dayStartHour: 0,
      fields: [
        { ...FIELD_DEFAULTS, id: device.ctx.newId(), label: world.newText(), type: "duration" },
      ],
    }),
  );

export async function answerQuestions(world, device) {
  for (const { trackerId } of await device.read(listOldEntriesQuestions)) {
    const answer = world.dice.pick(["keep", "remove"]);
    world.say(`  ${device.name} answers ${answer}`);
    await save(world, device, ["entry"], () => answerOldEntries(device.ctx, trackerId, answer), {
      isOnlyHere: true,
    });
  }
  for (const { id } of await device.read(listTrackersThatDiffer)) {
    world.say(`  ${device.name} matches the others in ${id}`);
    void world.attempt(() => matchOthers(device.engine, id));
  }
}

export const WRITING = {
  newTracker,
  answerQuestions,

  async log(world, device) {
    const tracker = await pickTracker(world, device);
    if (!tracker) return;
    await save(world, device, ["entry"], async () => {
      const photos = world.dice.chance(0.2) ? [await takePhoto(world, device)] : [];
      const occurredAt = Date.UTC(2020, 0) + world.ledger.moment;
      await saveEntry(device.ctx, tracker.id, {
        values: {},
        note: world.newText(),
        occurredAt,
        photos,
      });
    });
  },
  edit: inEditor((_world, _device, photos) => photos),
  addPhoto: inEditor(async (world, device, photos) => [...photos, await takePhoto(world, device)]),
  removePhoto: inEditor((_world, _device, photos) => photos.slice(1)),

  delete: withEntry(undefined, (world, device, { trackerId, id }) =>
    save(world, device, ["entry"], () => deleteEntry(device.ctx, trackerId, id)),
  ),
  undelete: withEntry("where trashedAt is not null", (world, device, { trackerId, id }) =>
    followPhotos(world, device, () =>
      save(world, device, ["entry"], () => restoreEntry(device.ctx, trackerId, id)),
    ),
  ),

  restoreReplaced: withReplaced((world, device, { id, kind, trackerId, recordId, content }) =>
    followPhotos(world, device, async () => {
      const key = recordKey(trackerId, kind, recordId);
      const shown = (await rowsOn(device, kind)).find((row) => keyOfRow(kind, row) === key);
      await save(world, device, [kind], async () => {
        await restoreReplacedVersion(device.ctx, id);
        noteRemoved(world, shown?.photoIds ?? []);
        noteSeen(world, lastingKey(kind, { ...content, id: recordId }), id);
      });
    }),
  ),
  dismissReplaced: withReplaced((world, device, { id, kind, recordId, content }) =>
    world.attempt(async () => {
      await dismissReplacedVersion(device.ctx, id);
      noteRemoved(world, content.photoIds ?? []);
      noteSeen(world, lastingKey(kind, { ...content, id: recordId }), id);
    }),
  ),

  async useTimer(world, device) {
    const tracker = await pickTracker(world, device, ({ fields }) => fields.length > 0);
    if (!tracker) return;
    const { ctx } = device;
    const timer = world.dice.pick(await device.read((s) => listRunningTimers(s, tracker.id)));
    const act = world.dice.pick([stopTimer, stopTimer, stopTimer, pauseTimer, discardTimer]);
    const work = () => (timer ? act(ctx, timer) : startTimer(ctx, tracker.id, {}));
    await save(world, device, ["entry"], work, { isStop: true });
  },

  async rename(world, device) {
    const tracker = await pickOwned(world, device);
    if (!tracker) return;
    const fields = tracker.fields.map((field) => ({ ...field, label: world.newText() }));
    const change = world.dice.pick([{ name: world.newText() }, { fields }]);
    await save(world, device, ["tracker", "field"], () =>
      updateTracker(device.ctx, tracker.id, { ...tracker, ...change }),
    );
  },
  async deleteTracker(world, device) {
    const tracker = await pickOwned(world, device);
    if (!tracker) return;
    await world.attempt(async () => {
      await deleteTracker(device.ctx, tracker.id);
      world.ledger.deletedTrackers.add(tracker.color);
    });
  },
  async undeleteTracker(world, device) {
    const row = world.dice.pick(await rowsOn(device, "tracker", "where trashedAt is not null"));
    if (!row) return;
    await save(world, device, Object.keys(TEXT_OF), async () => {
      const id = await restoreTracker(device.ctx, row.id);
      if (id !== row.id) world.ledger.copiedTrackers.add(id);
    });
  },
};

/** The user has looked at a replaced version and decided about it. */
function noteSeen({ ledger }, key, replacedId) {
  for (const edit of ledger.edits.get(key) ?? []) {
    if (replacedId.endsWith(`/${edit.updatedAt}/${edit.deviceId}`)) edit.isDecided = true;
  }
}
