// Browsers need no polyfill.
export {};
