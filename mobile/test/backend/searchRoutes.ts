import { closestFirst, SEARCH_LIMITS, searchDistance } from '@scanner/domain';

import { store } from './store';

export const searchRoutes = {
  searchProducts({ query: { q, cursor } }) {
    const distanceOf = searchDistance(q);
    const found = closestFirst([...store.products.values()], (product) => distanceOf(product));
    const start = Number(cursor ?? 0);
    const end = start + SEARCH_LIMITS.pageSize;
    return { items: found.slice(start, end), next: end < found.length ? String(end) : null };
  },
};
