// Judges a world that has come to rest, from the ledger and from what each device would show.
// It knows nothing of how conflicts are settled: any winner will do, if no edit vanishes.

import { listNotices } from "@/db/sync/notices";
import { listOffered } from "@/db/sync/offers";
import { KINDS } from "@/db/sync/queue";
import { listHeldPhotos } from "@/db/sync/replaced";
import { findSyncedTracker } from "@/db/sync/syncedTrackers";
import { isReplacedCopy } from "@/relay/rules/replaced";
import { retiringSetting } from "@/services/accountStore";
import { readPhoto } from "@/services/photos/photoFiles";
import { readSharing } from "@/services/sharing/members";
import { listRunningTimers } from "@/services/timers/timers";
import { listReplacedVersions } from "@/services/versions/conflicts";
import { check, checkScreens } from "./claims";
import { isVersionIn, keyOfRow, lastingKey, recordKey, TEXT_OF } from "./ledger";
import { rowsOn } from "./writing";

const SHOWN = {
  tracker: ["name", "ownerLabel"],
  field: ["label"],
  entry: ["note", "occurredAt", "endedAt", "values", "photoIds", "loggedBy"],
  timer: ["startedAt", "segments"],
};

async function textOf(device, localPath) {
  const bytes = localPath && (await readPhoto(device, localPath));
  return bytes && new TextDecoder().decode(bytes);
}

async function viewOf(world, device) {
  const trackers = new Map((await world.trackersOn(device)).map((one) => [one.id, one]));
  const rows = new Map();
  for (const kind of Object.keys(TEXT_OF)) {
    for (const row of await rowsOn(device, kind)) rows.set(keyOfRow(kind, row), { ...row, kind });
  }
  for (const id of trackers.keys()) {
    for (const row of await device.read((session) => listRunningTimers(session, id))) {
      rows.set(keyOfRow("timer", row), { ...row, kind: "timer" });
    }
  }
  const kept = (await device.read(listReplacedVersions)).map(
    ({ id, trackerId, kind, recordId, content }) => ({
      key: recordKey(trackerId, kind, recordId),
      lasting: lastingKey(kind, { ...content, id: recordId }),
      text: content[TEXT_OF[kind]],
      photoIds: content.photoIds ?? [],
      replacedId: id,
    }),
  );
  const allPhotos = new Set();
  for (const { localPath } of await rowsOn(device, "photoMeta", "where deleted = 0")) {
    allPhotos.add(await textOf(device, localPath));
  }
  // A version that lost a conflict keeps its photos' files, and restoring it brings them back.
  for (const { replacedId } of kept) {
    for (const { localPath } of await device.read((session) =>
      listHeldPhotos(session, replacedId),
    )) {
      allPhotos.add(await textOf(device, localPath));
    }
  }
  for (const { id } of await device.read(listNotices)) {
    for (const { entry, photos } of await device.read((session) => listOffered(session, id))) {
      kept.push({
        key: keyOfRow("entry", entry),
        lasting: lastingKey("entry", entry),
        text: entry.note,
      });
      for (const { localPath } of photos) allPhotos.add(await textOf(device, localPath));
    }
  }
  return { device, trackers, rows, kept, allPhotos };
}

const shownOf = (row) =>
  row && !row.deleted ? JSON.stringify(SHOWN[row.kind].map((name) => row[name])) : "nothing";

const since = (times, device, { trackerId, moment }) =>
  (times.get(`${device.name}/${trackerId}`) ?? 0) > moment;

async function checkMembers(world, trackerId, holders, views) {
  const lists = [];
  for (const { device } of holders) {
    const { members } = await device.read((session) => readSharing(session, trackerId));
    check(!members.some(({ pending }) => pending), "A change of members is stuck", trackerId);
    lists.push(members.map(({ userId, role }) => `${userId} ${role}`).sort());
  }
  check(new Set(lists.map(String)).size === 1, "Member lists differ", lists.join(" and "));
  for (const { device, trackers } of views) {
    const listed = lists[0].find((line) => line.startsWith(device.ctx.identity.userId));
    const role = trackers.get(trackerId)?.role;
    const membership = `${device.person}/${trackerId}`;
    check(
      role === listed?.split(" ")[1],
      "Access differs from the list",
      `${device.name} ${trackerId}`,
    );
    const { joinedAt, revokedAt, leftAt } = world.ledger;
    // Someone who is replacing their keys can be a member twice, and only one account is removed.
    const account = `${device.ctx.identity.userId}/${trackerId}`;
    const hasEnded = (times) => times.get(account) > (joinedAt.get(membership) ?? 0);
    check(!(role && hasEnded(revokedAt)), "A revoke was undone", membership);
    check(!(role && hasEnded(leftAt)), "A departure was undone", membership);
  }
}

async function checkNewestKey({ relay }, trackerId, { device }) {
  const { trust } = await device.read((session) => findSyncedTracker(session, trackerId));
  const records = await relay.store.find("records", { trackerId });
  for (const { recordId, kind, keyGeneration, deleted } of records.filter(
    (one) => !isReplacedCopy(one),
  )) {
    check(
      deleted || keyGeneration === trust.generation,
      "Left under an old key",
      `${kind} ${recordId}`,
    );
  }
}

function checkAgreement(trackerId, holders, owner) {
  const keys = new Set(holders.flatMap(({ rows }) => [...rows.keys()]));
  for (const key of [...keys].filter((one) => one.startsWith(trackerId))) {
    for (const view of holders) {
      const [theirs, owners] = [view, owner].map(({ rows }) => shownOf(rows.get(key)));
      const detail = `${key} is ${theirs} on ${view.device.name}, ${owners} on ${owner.device.name}`;
      check(theirs === owners, "Devices disagree", detail);
    }
  }
}

const leadsTo = (edit, later) => edit.next.some((one) => one === later || leadsTo(one, later));

/** A member who loses a tracker is not offered the edits to others' entries that they had sent. */
const isGivenAway = (ledger, edit) =>
  !edit.isByOwner && !edit.isOwnEntry && since(ledger.lostAt, edit.device, edit);

function checkEdits(world, views, lasting, edits, isDeleted) {
  const { ledger } = world;
  const copies = views.flatMap(({ rows, kept }) => [
    ...[...rows.values()]
      .filter((row) => lastingKey(row.kind, row) === lasting && (!row.deleted || row.trashedAt))
      .map((row) => ({ text: row[TEXT_OF[row.kind]] })),
    ...kept.filter((one) => one.lasting === lasting),
  ]);
  for (const edit of edits) {
    // Two people can bring the same content back, and either copy then stands for both.
    const twins = edits.filter(
      (one) => one.text === edit.text && !one.isDeletion && !leadsTo(one, edit),
    );
    const isSuperseded =
      twins.some(({ next, isDecided }) => next.length > 0 || isDecided) ||
      (edit.isStop && edits.some((one) => !one.isStop));
    if (edit.isDeletion || isSuperseded || copies.some(({ text }) => text === edit.text)) continue;
    // The owner deleted what had reached the relay, and all that was on their own devices.
    const wasSent = edits.some(
      (one) => one.text === edit.text && ledger.stored.has(`${one.key}@${one.updatedAt}`),
    );
    check(
      (isDeleted(edit) && (edit.isByOwner || wasSent)) || (wasSent && isGivenAway(ledger, edit)),
      "An edit was lost",
      `${edit.key} "${edit.text}" by ${edit.device.name}`,
    );
  }
}

/** What everyone shows has no later edit, but for one that its author could no longer send. */
function checkNoStepBack({ ledger }, row, edits, isApart) {
  if (!row || row.deleted) return;
  const couldNotSend = (edit) =>
    since(ledger.lostAt, edit.device, edit) || since(ledger.silencedAt, edit.device, edit);
  const isForgotten = (edit) =>
    edit.isOnlyHere ||
    (edit.isDeletion && ledger.mayForgetDeletions) ||
    edit.next.some(isForgotten);
  for (const later of edits.filter((edit) => isVersionIn(edit, row)).flatMap(({ next }) => next)) {
    const detail = `${later.key} at ${later.updatedAt} by ${later.device.name}`;
    check(
      isApart(later) || couldNotSend(later) || isForgotten(later),
      "An edit was undone",
      detail,
    );
  }
}

/** Only one that its author could no longer send may be missing, and they must still have it. */
async function checkPhoto({ ledger, views }, { device }, trackerId, id, paths) {
  const photo = ledger.photos.get(id);
  const text = await textOf(device, paths.get(id));
  // The tracker may have moved to another id since.
  const isCutOff = [...ledger.colors]
    .filter(([, color]) => color === ledger.colors.get(trackerId))
    .map(([trackerId]) => ({ trackerId, moment: photo.moment }))
    .some(
      (at) => since(ledger.lostAt, photo.device, at) || since(ledger.silencedAt, photo.device, at),
    );
  const isWithAuthor = isCutOff && views.some(({ allPhotos }) => allPhotos.has(photo.text));
  if (!text && (photo.isRemoved || isWithAuthor || ledger.copiedTrackers.has(trackerId))) return;
  check(text === photo.text, "A photo was lost", `${id} on ${device.name}`);
}

async function checkPhotos(world, view, trackerId, owner) {
  const pathsOf = async (sql, value) =>
    new Map(await view.device.read(({ query }) => query(sql, [value])));
  const live = await pathsOf(
    "select id, localPath from photos where deleted = 0 and trackerId = ?",
    trackerId,
  );
  for (const [key, row] of view.rows) {
    if (row.trackerId !== trackerId || row.deleted || shownOf(row) !== shownOf(owner.rows.get(key)))
      continue;
    for (const id of row.photoIds ?? []) await checkPhoto(world, view, trackerId, id, live);
  }
  for (const { key, replacedId, photoIds } of view.kept) {
    if (!replacedId || !key.startsWith(trackerId)) continue;
    const held = await pathsOf(
      "select photoId, localPath from heldPhotos where replacedId = ?",
      replacedId,
    );
    for (const id of photoIds) await checkPhoto(world, view, trackerId, id, held);
  }
}

/** A photo that nobody removed is on some device, unless it went with its author's own tracker. */
function checkPhotosExist({ ledger }, views, edits, isDeleted) {
  const removed = [...ledger.photos.values()].filter(({ isRemoved }) => isRemoved);
  for (const edit of edits) {
    const { photoIds, device, isByOwner } = edit;
    for (const id of photoIds) {
      const { text, device: author } = ledger.photos.get(id);
      if (author !== device || (isByOwner && isDeleted(edit))) continue;
      const isKept = views.some(({ allPhotos }) => allPhotos.has(text));
      check(isKept || removed.some((one) => one.text === text), "A photo is nowhere", id);
    }
  }
}

/** A member who publishes another's tracker id by hand can no longer send their own changes to it. */
async function isBlockedByOwnMisuse(world, device) {
  const queued = [];
  for (const kind of KINDS) queued.push(...(await rowsOn(device, kind, "where dirty = 1")));
  const joined = (await world.trackersOn(device)).filter(({ role }) => role !== "owner");
  for (const { trackerId } of queued) {
    if (!joined.some(({ id }) => id === trackerId)) return false;
    if (!(await isHeldOnlyBySquatter(world, trackerId, [{ device }]))) return false;
  }
  return queued.length > 0;
}

/** Otherwise only photos that their author could never upload may keep a device from being up to date. */
async function checkStatus(world, device) {
  const { relay } = world;
  const { status, unreadable, photosAwaited } = device.engine.getState();
  const lacking = await rowsOn(device, "photoMeta", "where deleted = 0 and localPath is null");
  let neverUploaded = 0;
  for (const { trackerId, id: photoId } of lacking) {
    if ((await relay.store.find("blobs", { trackerId, photoId })).length === 0) neverUploaded++;
  }
  const isWaiting = status === "syncing" && photosAwaited > 0 && photosAwaited <= neverUploaded;
  check(
    status === "upToDate" || isWaiting || (await isBlockedByOwnMisuse(world, device)),
    "A device is not up to date",
    `${device.name} ${JSON.stringify(device.engine.getState())}`,
  );
  check(unreadable === 0, "Records do not open", device.name);
  check(!(await device.read(retiringSetting.get))?.length, "Old keys still work", device.name);
}

/** A member who publishes another's tracker id by hand is left with a copy that nobody else has. */
async function isHeldOnlyBySquatter({ relay, ledger }, trackerId, holders) {
  const members = await relay.store.find("members", { trackerId });
  const owner = members.find(({ role }) => role === "owner");
  return (
    ledger.hasMisuse && holders.every(({ device }) => device.ctx.identity.userId === owner?.userId)
  );
}

export async function judge(world) {
  const { ledger } = world;
  await checkScreens(world);
  const views = [];
  for (const device of world.devices) {
    await checkStatus(world, device);
    const view = await viewOf(world, device);
    const colors = [...view.trackers.values()].map(({ color }) => color);
    check(new Set(colors).size === colors.length, "A tracker is doubled", device.name);
    views.push(view);
  }

  const live = new Set(views.flatMap(({ trackers }) => [...trackers.keys()]));
  const isDeleted = ({ trackerId }) => !live.has(trackerId) && ledger.wasDeleted(trackerId);
  const holdersOf = (id) => views.filter(({ trackers }) => trackers.has(id));
  const ownerOf = (id) => holdersOf(id).find(({ trackers }) => trackers.get(id).role === "owner");
  const squatted = new Set();
  for (const id of live) {
    if (!ownerOf(id) && (await isHeldOnlyBySquatter(world, id, holdersOf(id)))) squatted.add(id);
  }
  // What a member writes in such a copy stays on their devices, which `checkEdits` requires.
  const isApart = (edit) => isDeleted(edit) || (squatted.has(edit.trackerId) && !edit.isByOwner);
  for (const trackerId of [...live].filter((id) => !squatted.has(id))) {
    const [holders, owner] = [holdersOf(trackerId), ownerOf(trackerId)];
    check(owner, "A tracker outlived its owner's", trackerId);
    await checkMembers(world, trackerId, holders, views);
    checkAgreement(trackerId, holders, owner);
    await checkNewestKey(world, trackerId, owner);
    for (const view of holders) await checkPhotos({ ledger, views }, view, trackerId, owner);
    for (const row of owner.rows.values()) {
      if ((row.trackerId ?? row.id) !== trackerId) continue;
      const edits = ledger.edits.get(lastingKey(row.kind, row)) ?? [];
      checkNoStepBack(world, row, edits, isApart);
    }
  }
  const liveColors = new Set([...live].map((id) => ledger.colors.get(id)));
  for (const [lasting, edits] of ledger.edits) {
    const { trackerId } = edits[0];
    const isLive = liveColors.has(ledger.colors.get(trackerId));
    check(isLive || ledger.wasDeleted(trackerId), "A tracker was lost", trackerId);
    checkEdits(world, views, lasting, edits, isDeleted);
    checkPhotosExist(world, views, edits, isDeleted);
  }
}
