import type { Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { makerOf } from '../../utils/productText';
import { SheetContributions } from '../contribute/SheetContributions';

interface Props {
  product: Product;
}

/** What the sources leave out, on one line, and who they are. */
export function SheetFooter({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { credits, photoCredit, dataUpdatedOn } = product;
  const missing = [
    !product.photoUrl && t('missing.photo'),
    !makerOf(product) && t('missing.maker'),
    !product.format && t('missing.format'),
    !product.packaging && t('missing.packaging'),
    !product.ingredients && t('missing.ingredients'),
    product.kind === 'food' && !product.nutrition && t('missing.nutrition'),
  ].filter(Boolean);
  const sources = [
    credits.length > 0 &&
      t('sheet.source', { source: credits.map((credit) => t(`credit.${credit}`)).join(', ') }),
    dataUpdatedOn && formats.day(dataUpdatedOn),
    photoCredit && t(`photoCredit.${photoCredit}`),
  ].filter(Boolean);

  return (
    <>
      {missing.length > 0 && (
        <Txt variant="detail" tone="muted" centered>
          {t('missing.line', { facts: missing.join(', ') })}
        </Txt>
      )}
      <SheetContributions product={product} />
      {sources.length > 0 && (
        <Txt variant="detail" tone="muted" centered>
          {sources.join('\n')}
        </Txt>
      )}
    </>
  );
}
