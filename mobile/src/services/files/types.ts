/**
 * Public data that is too large for AsyncStorage. "Delete my data" leaves it, so nothing about the shopper
 * belongs here. A path is `folder/name`, and folders may nest.
 */
export interface FileStore {
  /** Undefined when there is no such file. */
  readText: (path: string) => Promise<string | undefined>;
  /** A reader never sees half a file. Rejects with an `ExpectedError` when there is no room. */
  write: (path: string, content: string) => Promise<void>;
  /** The names of the files and folders directly inside. */
  list: (folder: string) => Promise<string[]>;
  remove: (path: string) => Promise<void>;
  removeFolder: (folder: string) => Promise<void>;
}
