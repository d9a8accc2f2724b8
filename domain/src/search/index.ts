export * from './matching';
export * from './query';
export { isStopWord, searchWords, splitWords } from './words';
