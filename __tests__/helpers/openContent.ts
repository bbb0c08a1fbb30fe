import { openRecord } from "@/services/crypto/records";

/** Undefined if the key does not open the record. */
export const openContent = (key, record) => openRecord(key, record)?.content;
