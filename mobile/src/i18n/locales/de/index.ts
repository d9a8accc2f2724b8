import chat from './chat.json';
import common from './common.json';
import history from './history.json';
import lists from './lists.json';
import maker from './maker.json';
import recalls from './recalls.json';
import scanner from './scanner.json';
import search from './search.json';
import sheet from './sheet.json';

export const de = {
  ...chat,
  ...common,
  ...history,
  ...lists,
  ...maker,
  ...recalls,
  ...scanner,
  ...search,
  ...sheet,
};
