import { HttpError, productOf, recallsOf, store } from './store';

export const alternativeRoutes = {
  getAlternatives({ params, query }) {
    const scanned = productOf(params.barcode);
    if (!scanned) throw new HttpError(404, 'product_unknown');
    const category = scanned.categories.at(-1);
    const items = [...store.products.values()]
      .filter(({ categories }) => category && categories.at(-1) === category)
      .filter(({ nutriScore }) => nutriScore && scanned.nutriScore && nutriScore < scanned.nutriScore)
      .filter(({ barcode }) => !recallsOf(barcode).some(({ active }) => active))
      .sort((one, other) => one.nutriScore.localeCompare(other.nutriScore));
    return { items: items.slice(0, query.limit) };
  },
};
