// A browser has no backup of its own, and so no keys to wrap for one.
export const wrapKeys = async (): Promise<number | null> => null;
export const unwrapKeys = async (): Promise<boolean> => false;
