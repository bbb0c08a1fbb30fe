/** A phone's reader is built into the app. */
export async function prepareQrReader(): Promise<void> {}
