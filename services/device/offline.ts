/** An installed app is already on the phone, and its files are never evicted. */
export async function keepForOffline(): Promise<void> {}
export async function askToKeepData(): Promise<void> {}
