import { refusal } from "@/protocol/errors";
import { LIFETIMES } from "@/protocol/limits";
import { lockAccount, type Rule, type TokenCall, toInstant } from "./call";

export const createLink: Rule<"createLink"> = (call, { code, parcel }) =>
  call.store.write(async (writer) => {
    const { userId } = call;
    await lockAccount(writer, call);
    await writer.lock(code);
    const [existing] = await writer.find("links", { code });
    if (existing && existing.userId !== userId) throw refusal("conflict", "The code is taken");
    if (existing) return { expiresAt: toInstant(existing.expiresAt) };

    const expiresAt = call.now() + LIFETIMES.link;
    await writer.remove("links", { userId });
    await writer.put("links", [{ code, userId, parcel, fetchedBy: null, expiresAt }]);
    return { expiresAt: toInstant(expiresAt) };
  });

export const fetchLink: Rule<"fetchLink", TokenCall> = ({ store, now, tokenHash }, { code }) =>
  store.write(async (writer) => {
    const live = { code, expiresAt: { above: now() } };
    const [unlocked] = await writer.find("links", live);
    if (unlocked) await writer.lock(unlocked.userId);
    const [link] = await writer.find("links", live);
    // The parcel is the seed. If anyone else saw the code and got here first, its owner notices.
    if (!link || (link.fetchedBy ?? tokenHash) !== tokenHash) throw refusal("gone");
    await writer.put("links", [{ ...link, fetchedBy: tokenHash }]);
    return { parcel: link.parcel };
  });

export const cancelLink: Rule<"cancelLink"> = (call, { code }) =>
  call.store.write(async (writer) => {
    await lockAccount(writer, call);
    await writer.remove("links", { code, userId: call.userId });
    return {};
  });
