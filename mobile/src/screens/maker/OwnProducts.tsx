import { LIMITS, type MakerProduct, printedBarcode } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadStateView } from '../../components/LoadStateView';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { useOwnProducts } from '../../hooks/maker';
import { useLineOf } from '../../hooks/productLine';
import { useFormats } from '../../i18n/formats';
import { SPACE } from '../../theme';
import { joinDetails } from '../../utils/productText';
import { PageLinkDrawer } from './PageLinkDrawer';

export function OwnProducts(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<MakerProduct | null>(null);
  const search = typed.replace(/\s+/g, ' ').trim();
  const { products, waiting, loadMore, setPage } = useOwnProducts(search);

  const nothing = search ? (
    <EmptyState icon="search" title={t('common.noMatch')} />
  ) : (
    <EmptyState icon="barcode-outline" title={t('maker.noProducts')} body={t('maker.noProductsHint')} />
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('maker.search')}
          maxLength={LIMITS.nameLength}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <RowList
        data={products}
        keyExtractor={({ barcode }) => barcode}
        renderItem={({ item }) => <OwnProduct product={item} onPress={() => setEdited(item)} />}
        onEndReached={loadMore}
        ListEmptyComponent={waiting ? null : nothing}
        ListFooterComponent={waiting && <LoadStateView {...waiting} />}
      />
      {edited && (
        <PageLinkDrawer
          product={edited}
          save={(url) => setPage(edited.barcode, url)}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}

function OwnProduct({ product, onPress }: { product: MakerProduct; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { barcode, format, scoreAvg, voteCount, pageUrl } = product;
  const line = useLineOf()(barcode, product);
  const score =
    scoreAvg === null ? t('sheet.notEnoughVotes') : t('sheet.outOfFive', { score: formats.score(scoreAvg) });
  const detail = [
    joinDetails(format, printedBarcode(barcode)),
    joinDetails(score, voteCount > 0 && t('sheet.votes', { count: voteCount })),
  ].join('\n');

  return (
    <ProductRow line={{ ...line, detail }} flag={pageUrl ? t('maker.ownPage') : undefined} onPress={onPress}>
      <IconButton
        label={t('common.options', { name: line.name })}
        icon="link"
        variant="bare"
        onPress={onPress}
      />
    </ProductRow>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACE.screen, paddingBottom: 12 } });
