/** Why there is nothing to show yet. */
export interface LoadState {
  state: 'loading' | 'offline' | 'failed';
  retry: () => void;
}
