import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const searchText = createStore(() => '');

/**
 * The text of the Scanner's field and of the search screen. They share it so that no letter is lost while one opens the
 * other. It is no route parameter, because a browser would keep that in its history.
 */
export function useSearchText(): [string, (text: string) => void] {
  useEffect(() => () => searchText.setState(''), []);
  return [useStore(searchText), searchText.setState];
}
