// Browsers have all that Hermes lacks.
export {};
