import { ALLERGENS, type Product, readStoreUrl } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { GradeRing } from '../../components/GradeRing';
import { Stars } from '../../components/Stars';
import { StoreCard } from '../../components/StoreCard';
import { Tag } from '../../components/Tag';
import { Thumbnail } from '../../components/Thumbnail';
import { Txt } from '../../components/Txt';
import { useOpenStore } from '../../hooks/outside';
import { useFormats } from '../../i18n/formats';
import { markedRuns } from '../../utils/ingredients';
import { isOneOf, joinDetails, makerOf } from '../../utils/productText';

interface Props {
  product: Product;
  photoUri: string | null;
}

export function ProductCards({ product, photoUri }: Props): ReactElement {
  const { t } = useTranslation();
  const openStore = useOpenStore();
  const formats = useFormats();
  const { kind, nutriScore, scoreAvg, ingredients, allergens, traces } = product;
  const store = readStoreUrl(product.storeUrl ?? '');
  const named = (ids: string[]): string =>
    ids.map((id) => (isOneOf(ALLERGENS, id) ? t(`allergen.${id}`) : id)).join(', ');

  return (
    <>
      <Card style={styles.row}>
        <Thumbnail photoUri={photoUri} kind={kind} size={96} />
        <View style={styles.fill}>
          <Txt variant="heading" role="heading">
            {product.name}
          </Txt>
          <Txt>{makerOf(product)}</Txt>
          <Txt tone="muted">{joinDetails(product.format, product.packaging)}</Txt>
          {product.status === 'pending' && <Tag text={t('sheet.unverified')} tone="caution" />}
        </View>
      </Card>
      <View style={styles.pair}>
        {kind === 'food' && (
          <Card style={styles.half}>
            <GradeRing mark={nutriScore ?? '–'} size={64} />
            <Txt variant="label">
              {nutriScore ? t('sheet.nutriScoreIs', { grade: nutriScore }) : t('sheet.nutriScore')}
            </Txt>
            {!nutriScore && (
              <Txt tone="muted">
                {t(product.nutriScoreApplies ? 'sheet.notProvided' : 'sheet.notApplicable')}
              </Txt>
            )}
          </Card>
        )}
        <Card style={styles.half}>
          <Txt variant={scoreAvg === null ? 'label' : 'figure'} centered>
            {scoreAvg === null ? t('sheet.notEnoughVotes') : formats.score(scoreAvg)}
          </Txt>
          {scoreAvg !== null && <Stars score={scoreAvg} />}
          <Txt tone="muted">{t('sheet.votes', { count: product.voteCount })}</Txt>
        </Card>
      </View>
      {store.ok && (
        <StoreCard makerName={product.makerName} host={store.host} onPress={() => openStore(store.url)} />
      )}
      {kind === 'food' && (
        <Card title={t('sheet.allergens')}>
          {allergens.length > 0 ? (
            <Txt tone="danger">{joinDetails(t('sheet.contains'), named(allergens))}</Txt>
          ) : (
            <Txt tone="muted">{t('sheet.readThePack')}</Txt>
          )}
          {traces.length > 0 && <Txt tone="caution">{joinDetails(t('sheet.mayContain'), named(traces))}</Txt>}
        </Card>
      )}
      {ingredients && (
        <Card title={t('sheet.ingredients')}>
          <Txt>
            {markedRuns(ingredients, product.ingredientMarks).map(({ text, isMarked }, at) => (
              <Txt key={at} style={isMarked && styles.bold}>
                {text}
              </Txt>
            ))}
          </Txt>
        </Card>
      )}
      {product.credits.map((credit) => (
        <Txt key={credit} variant="detail" tone="muted" centered>
          {t('sheet.source', { source: t(`credit.${credit}`) })}
        </Txt>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  fill: { flex: 1 },
  pair: { flexDirection: 'row', gap: 14 },
  half: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bold: { fontWeight: '700' },
});
