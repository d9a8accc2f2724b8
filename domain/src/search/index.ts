export * from './matching';
export * from './query';
export { isStopWord, searchWords } from './words';
