import { type Product, readStoreUrl } from '@scanner/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { StoreCard } from '../../components/StoreCard';
import { Txt } from '../../components/Txt';
import { useOpenStore } from '../../hooks/externalLinks';
import { useFormats } from '../../i18n/formats';
import { AllergenCard } from './AllergenCard';
import { IdentityCard } from './IdentityCard';
import { IngredientCard } from './IngredientCard';
import { NutritionCard } from './NutritionCard';
import { ScoreCards } from './ScoreCards';
import { AdditiveCard, LabelCard } from './TagCards';

interface Props {
  product: Product;
}

export const KnownProduct = memo(function KnownProduct({ product }: Props): ReactElement {
  return (
    <>
      <IdentityCard product={product} />
      <ScoreCards product={product} />
      <AfterFirstFrame>
        <Store product={product} />
        <AllergenCard product={product} />
        <IngredientCard product={product} />
        {product.kind === 'food' && <NutritionCard nutrition={product.nutrition} />}
        {product.kind === 'food' && <AdditiveCard additives={product.additives} />}
        <LabelCard labels={product.labels} />
        <Source product={product} />
      </AfterFirstFrame>
    </>
  );
});

function Store({ product }: Props): ReactElement | null {
  const openStore = useOpenStore();
  const link = readStoreUrl(product.storeUrl ?? '');
  return link.ok ? (
    <StoreCard makerName={product.makerName} host={link.host} onPress={() => openStore(link.url)} />
  ) : null;
}

function Source({ product: { credits, dataUpdatedOn } }: Props): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  if (credits.length === 0) return null;
  const source = credits.map((credit) => t(`credit.${credit}`)).join(', ');
  return (
    <Txt variant="detail" tone="muted" centered>
      {t('sheet.source', { source })}
      {dataUpdatedOn && `\n${formats.day(dataUpdatedOn)}`}
    </Txt>
  );
}
