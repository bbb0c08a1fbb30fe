import { openContent } from "@/__tests__/helpers/openContent";
import { newestKeyOf } from "@/__tests__/lyingRelay/lies";
import { isReplacedCopy } from "@/relay/rules/replaced";
import { newKey } from "@/services/crypto/cipher";
import { openRecord, sealRecord } from "@/services/crypto/records";

const storedRecord = async ({ relay }, trackerId, recordId) =>
  (await relay.store.find("records", { trackerId, recordId })).find((row) => !isReplacedCopy(row));

const push = (writer, record) =>
  writer.engine.ask(({ relay }) => relay.push({ records: [record] }));

/**
 * Someone who holds the key writes a record again, as another release or a dishonest member might.
 * Returns a function that reads what the relay then has under that id, with a device's newest key.
 */
export async function rewrite(world, writer, { trackerId, id }, changes, headerChanges = {}) {
  const key = await newestKeyOf(writer, trackerId);
  const stored = await storedRecord(world, trackerId, id);
  const header = { ...stored, ...headerChanges, replaces: stored.nonce };
  const opened = openRecord(key, stored);
  const content = { ...opened.content, version: 5, ...changes };
  await push(writer, { ...header, ...sealRecord(key, header, content, opened.format) });
  return async (reader = writer) =>
    openContent(
      await newestKeyOf(reader, trackerId),
      await storedRecord(world, trackerId, header.recordId),
    );
}

/** The same with ciphertext that no key opens. */
export async function overwriteWithJunk(world, writer, { trackerId, id }, headerChanges = {}) {
  const stored = await storedRecord(world, trackerId, id);
  const header = { ...stored, ...headerChanges, replaces: stored.nonce };
  await push(writer, { ...header, ...sealRecord(newKey(), header, {}) });
}
