export const pressOnSpace: object = {};
