export * from './lines';
export * from './parts';
