import type { ProductPreview } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '../../components/GroupHeading';
import { RowList } from '../../components/RowList';
import { useProductSearch } from '../../hooks/productSearch';
import { CatalogueResult, SavedResult } from './ResultRow';
import { SearchStatus } from './SearchStatus';

type Row = { key: string } & ({ heading: string } | { barcode: string } | { product: ProductPreview });

function renderRow({ item }: { item: Row }): ReactElement {
  if ('heading' in item) return <GroupHeading title={item.heading} />;
  return 'product' in item ? (
    <CatalogueResult product={item.product} />
  ) : (
    <SavedResult barcode={item.barcode} />
  );
}

const section = (heading: string, rows: Row[]): Row[] =>
  rows.length > 0 ? [{ key: heading, heading }, ...rows] : [];

export function SearchResults({ typed }: { typed: string }): ReactElement {
  const { t } = useTranslation();
  const { onPhone, catalogue, status, loadMore, retry } = useProductSearch(typed);
  const rows = [
    ...section(
      t('search.onPhone'),
      onPhone.map((barcode) => ({ key: barcode, barcode })),
    ),
    ...section(
      t('search.catalogue'),
      catalogue.map((product) => ({ key: product.barcode, product })),
    ),
  ];

  return (
    <RowList
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={(row) => ('heading' in row ? 'heading' : 'product')}
      renderItem={renderRow}
      scrollsToTopOn={typed}
      onEndReached={loadMore}
      ListFooterComponent={
        <SearchStatus status={status} count={onPhone.length + catalogue.length} retry={retry} />
      }
    />
  );
}
