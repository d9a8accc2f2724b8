import { useNavigation } from '@react-navigation/native';
import { LIMITS, type MakerProduct, printedBarcode } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { useMakerAccount, useOwnProducts } from '../../hooks/maker';
import { useLineOf } from '../../hooks/productLine';
import { useFormats } from '../../i18n/formats';
import { SPACE } from '../../theme';
import { joinDetails } from '../../utils/productText';
import { AddProductDrawer } from './AddProductDrawer';
import { PageLinkDrawer } from './PageLinkDrawer';

export function OwnProducts(): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const [edited, setEdited] = useState<MakerProduct | null>(null);
  const search = typed.replace(/\s+/g, ' ').trim();
  const { items, waiting, loadMore, setPage } = useOwnProducts(search);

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
        data={items}
        keyExtractor={({ barcode }) => barcode}
        renderItem={({ item }) => <OwnProduct product={item} onEditLink={() => setEdited(item)} />}
        onEndReached={loadMore}
        ListHeaderComponent={Additions}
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

function Additions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { productsInReview } = useMakerAccount();
  const [isAdding, setAdding] = useState(false);
  return (
    <View style={styles.additions}>
      <ButtonRow>
        <Button
          label={t('upload.title')}
          variant="outline"
          onPress={() => navigation.navigate('MakerUpload')}
        />
        <Button label={t('editor.add')} onPress={() => setAdding(true)} />
      </ButtonRow>
      {productsInReview > 0 && (
        <Note icon="time-outline" text={t('editor.waiting', { count: productsInReview })} />
      )}
      {isAdding && <AddProductDrawer onClose={() => setAdding(false)} />}
    </View>
  );
}

function OwnProduct({
  product,
  onEditLink,
}: {
  product: MakerProduct;
  onEditLink: () => void;
}): ReactElement {
  const navigation = useNavigation();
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
    <ProductRow
      line={{ ...line, detail }}
      flag={pageUrl ? t('maker.ownPage') : undefined}
      onPress={() => navigation.navigate('MakerProduct', { barcode })}
    >
      <IconButton
        label={t('maker.linkOf', { name: line.name })}
        icon="link"
        variant="bare"
        onPress={onEditLink}
      />
    </ProductRow>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.screen, paddingBottom: 12 },
  additions: { gap: SPACE.rows, paddingBottom: 12 },
});
