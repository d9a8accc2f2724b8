/** Why there is nothing to show yet. */
export interface Waiting {
  state: 'loading' | 'offline' | 'failed';
  retry: () => void;
}
