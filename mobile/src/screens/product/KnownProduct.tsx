import { type Product, readStoreUrl } from '@scanner/domain';
import { memo, type ReactElement } from 'react';

import { AfterFirstFrame } from '../../components/AfterFirstFrame';
import { StoreCard } from '../../components/StoreCard';
import { useAvoidVerdict } from '../../hooks/avoid';
import { useContents } from '../../hooks/contents';
import { useOpenStore } from '../../hooks/externalLinks';
import { AllergenCard } from './AllergenCard';
import { Alternatives } from './Alternatives';
import { AvoidOffer } from './AvoidOffer';
import { CosmeticListCard, CosmeticRulesCard } from './CosmeticCards';
import { GlanceCard } from './GlanceCard';
import { IdentityCard } from './IdentityCard';
import { IngredientCard } from './IngredientCard';
import { LabelCard } from './LabelCard';
import { NutritionCard } from './NutritionCard';
import { SheetFooter } from './SheetFooter';

interface Props {
  product: Product;
  /** For a maker's console: the product's own facts, without what concerns the shopper. */
  isPreview?: boolean;
}

export const KnownProduct = memo(function KnownProduct({ product, isPreview }: Props): ReactElement {
  return (
    <>
      <IdentityCard product={product} />
      <AfterFirstFrame>
        <Details product={product} isPreview={isPreview} />
      </AfterFirstFrame>
    </>
  );
});

function Details({ product, isPreview }: Props): ReactElement {
  const contents = useContents(product);
  const verdict = useAvoidVerdict(isPreview ? null : product);
  return (
    <>
      {product.kind === 'food' ? (
        <GlanceCard product={product} />
      ) : (
        <CosmeticRulesCard contents={contents} verdict={verdict} />
      )}
      <Store product={product} />
      <AllergenCard product={product} contents={contents} />
      {/* What follows starts below the first screen. */}
      <AfterFirstFrame>
        {!isPreview && product.ingredients !== null && <AvoidOffer />}
        {contents.cosmeticLists.length > 0 ? (
          <CosmeticListCard contents={contents} verdict={verdict} />
        ) : (
          <IngredientCard text={product.ingredients ?? ''} contents={contents} verdict={verdict} />
        )}
        {product.kind === 'food' && <NutritionCard product={product} />}
        <LabelCard contents={contents} />
        {!isPreview && <Alternatives product={product} />}
        {!isPreview && <SheetFooter product={product} />}
      </AfterFirstFrame>
    </>
  );
}

function Store({ product }: Props): ReactElement | null {
  const openStore = useOpenStore();
  const link = readStoreUrl(product.storeUrl ?? '');
  return link.ok ? (
    <StoreCard makerName={product.makerName} host={link.host} onPress={() => openStore(link.url)} />
  ) : null;
}
