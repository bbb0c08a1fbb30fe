const KIB = 1024;
const MIB = 1024 * KIB;
const MINUTE = 60_000;
const HOUR = 60 * MINUTE;

/** Sizes and counts that every relay enforces. Sizes of base64 values count characters. */
export const RELAY_LIMITS = {
  /** One record's ciphertext. */
  recordSize: MIB,
  /** Records in one push or one page. */
  batchRecords: 1000,
  /** Stop filling a push once its ciphertexts reach this; a page stops there too. */
  batchSize: 2 * MIB,
  /** The body of a push, a pull or a tracker's statements, once inflated. */
  largeBodyBytes: 4 * MIB,
  /** A body that comes before there is an account. */
  smallBodyBytes: 8 * KIB,
  /** Any other JSON body. */
  bodyBytes: 512 * KIB,
  /** One sealed photo: 15 MB and the overhead of its chunks. */
  blobBytes: 16 * MIB,
  blobsPerPage: 5000,
  parcelSize: 4 * KIB,
  sealedLabelSize: KIB,
  statementSize: 80 * KIB,
  /** All of a tracker's statements, which must fit in one body to come back after a restore. */
  chainSize: 2 * MIB,
  /** The payload of any other signed document. */
  signedPayloadSize: 4 * KIB,
  contactLength: 254,
  devicesPerAccount: 30,
  /** Owned or joined; a deleted tracker's last statement stays, and counts. */
  trackersPerAccount: 2000,
  membersPerTracker: 50,
  /** Counting those who have left or were removed. */
  membersEverPerTracker: 500,
  invitesPerTracker: 20,
  statementsPerTracker: 500,
  waitSeconds: 25,
} as const;

/** How long things last, in milliseconds, by the relay's clock. */
export const LIFETIMES = {
  invite: 48 * HOUR,
  link: 10 * MINUTE,
  provisionalToken: HOUR,
  /** An entry or a photo that someone other than the owner has replaced or deleted. */
  replaced: 30 * 24 * HOUR,
  tombstone: 90 * 24 * HOUR,
} as const;
