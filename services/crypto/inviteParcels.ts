// What an invite leaves on the relay, under the key that only its code gives.
import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import * as v from "valibot";
import { IdentitySchema } from "@/protocol/account";
import { Bytes32Schema, InviteRoleSchema, UuidSchema } from "@/protocol/values";
import {
  bindingOf,
  deriveKey,
  openKey,
  openValue,
  sealKey,
  sealValue,
} from "@/services/crypto/cipher";
import type { MasterKeys } from "@/services/crypto/masterKeys";

const PreviewSchema = v.object({
  trackerId: UuidSchema,
  trackerName: v.string(),
  icon: v.string(),
  color: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  role: InviteRoleSchema,
  ownerLabel: v.string(),
  owner: IdentitySchema,
  /** Seals the invitee's label, and opens nothing else. */
  labelKey: Bytes32Schema,
});
export type Preview = Omit<v.InferOutput<typeof PreviewSchema>, "labelKey"> & {
  labelKey: Uint8Array;
};

const PREVIEW = bindingOf("invite-preview");
const KEY_PARCEL = bindingOf("invite-key");
const OWNER_COPY = bindingOf("invite-owner-copy");

export const sealPreview = (parcelKey: Uint8Array, preview: Preview): string =>
  sealValue(parcelKey, { ...preview, labelKey: toBase64(preview.labelKey) }, PREVIEW);

export function openPreview(parcelKey: Uint8Array, sealed: string): Preview | null {
  const { success, output } = v.safeParse(PreviewSchema, openValue(parcelKey, sealed, PREVIEW));
  return success ? { ...output, labelKey: fromBase64(output.labelKey) } : null;
}

export const sealKeyParcel = (parcelKey: Uint8Array, trackerKey: Uint8Array) =>
  sealKey(parcelKey, trackerKey, KEY_PARCEL);

export const openKeyParcel = (parcelKey: Uint8Array, sealed: string) =>
  openKey(parcelKey, sealed, KEY_PARCEL);

const ownerCopyKey = (master: MasterKeys) => deriveKey(master.seed, "invite-owner-copies");

export const sealOwnerCopy = (master: MasterKeys, parcelKey: Uint8Array) =>
  sealKey(ownerCopyKey(master), parcelKey, OWNER_COPY);

export const openOwnerCopy = (master: MasterKeys, sealed: string) =>
  openKey(ownerCopyKey(master), sealed, OWNER_COPY);
