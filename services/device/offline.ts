/** An installed app is already on the phone, and its files are never evicted. */
export async function keepForOffline(_onUpdate: (reload: () => void) => void): Promise<void> {}
export async function askToKeepData(): Promise<void> {}
