// Apart from the main entry, so that code which seals nothing loads no cryptography.
export * from './makerKeys';
export * from './messages';
export * from './threadKeys';
