// Apart from the package's main entry, so that the app loads it only when a chat opens.
export * from './makerKeys';
export * from './messages';
export * from './threadKeys';
