// All that needs the age and zip libraries, as one module that the app loads on first use.
export { checkHeader } from "@/services/backup/encryption";
export { readManifest } from "@/services/backup/read";
export { restoreBackup } from "@/services/backup/restore";
export { writeBackup } from "@/services/backup/write";
