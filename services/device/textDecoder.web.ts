// A browser's own TextDecoder reads every encoding.
export {};
