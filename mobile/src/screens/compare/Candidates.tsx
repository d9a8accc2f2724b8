import type { Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { GroupHeading } from '../../components/GroupHeading';
import { ProductRow } from '../../components/ProductRow';
import { useAlternatives } from '../../hooks/alternatives';
import { useRecentBarcodes } from '../../hooks/compare';
import { useLineOf, useProductLine } from '../../hooks/productLine';

interface Props {
  /** Whose alternatives are offered. */
  product: Product | undefined;
  taken: string[];
  onPick: (barcode: string) => void;
}

export function Candidates({ product, taken, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const lineOf = useLineOf();
  const alternatives = useAlternatives(product).filter(({ barcode }) => !taken.includes(barcode));
  const offered = [...taken, ...alternatives.map(({ barcode }) => barcode)];
  const recent = useRecentBarcodes().filter((barcode) => !offered.includes(barcode));

  if (alternatives.length + recent.length === 0)
    return (
      <EmptyState icon="git-compare-outline" title={t('compare.withAnother')} body={t('compare.scanHint')} />
    );
  return (
    <>
      {alternatives.length > 0 && <GroupHeading title={t('alternatives.title')} />}
      {alternatives.map((other) => (
        <ProductRow
          key={other.barcode}
          line={lineOf(other.barcode, other)}
          onPress={() => onPick(other.barcode)}
        />
      ))}
      {recent.length > 0 && <GroupHeading title={t('tabs.History')} />}
      {recent.map((barcode) => (
        <ScannedRow key={barcode} barcode={barcode} onPress={() => onPick(barcode)} />
      ))}
    </>
  );
}

function ScannedRow({ barcode, onPress }: { barcode: string; onPress: () => void }): ReactElement {
  return <ProductRow line={useProductLine(barcode)} onPress={onPress} />;
}
