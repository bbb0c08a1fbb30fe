// A browser brings its own `crypto`.
export {};
