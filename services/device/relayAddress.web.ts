export const defaultRelayUrl = (): string => location.origin;
