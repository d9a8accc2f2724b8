import { useNavigation } from '@react-navigation/native';
import { foldText, type Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { thumbnailUriOf } from '../../hooks/productLine';
import { joinDetails, makerOf, unbroken } from '../../utils/productText';
import { ScoreRow } from './ScoreRow';

const NARROWEST_TEXT = 128;

interface Props {
  product: Product;
}

export function IdentityCard({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const { barcode, name, brand, kind } = product;
  const maker = makerOf(product);
  const who = joinDetails(maker, !foldText(maker).includes(foldText(brand)) && brand);
  const pack = joinDetails(product.format, product.packaging);
  const photoUri = thumbnailUriOf(product);
  const picture = <Thumbnail photoUri={photoUri} kind={kind} aisle={product.aisle} size={80} />;

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        {/* The name is read out before the photo, and large text takes a line of its own. */}
        <View style={[styles.texts, { flexBasis: NARROWEST_TEXT * fontScale }]}>
          <Txt variant="heading" role="heading" aria-level={1}>
            {name}
          </Txt>
          {who !== '' && <Txt>{who}</Txt>}
          {pack !== '' && <Txt tone="muted">{unbroken(pack)}</Txt>}
          {product.status === 'pending' && (
            <>
              <Tag text={t('sheet.unverified')} tone="caution" />
              <Txt variant="detail" tone="muted">
                {t('sheet.pendingNote')}
              </Txt>
            </>
          )}
        </View>
        {photoUri ? (
          <Touchable
            label={t('sheet.openPhoto', { name })}
            onPress={() => navigation.navigate('Photo', { barcode })}
          >
            {picture}
          </Touchable>
        ) : (
          picture
        )}
      </View>
      <ScoreRow product={product} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: 12 },
  identity: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 14,
  },
  texts: { flexGrow: 1, flexShrink: 1, alignItems: 'flex-start', gap: 3 },
});
