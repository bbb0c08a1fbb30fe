// A page that is closed runs nothing.
export function defineBackgroundTask(): void {}

export async function setBackgroundTask(): Promise<void> {}
