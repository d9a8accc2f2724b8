import { barcodeUse } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { RecallSearchLink } from '../../components/RecallSearchLink';
import { useQueuedName } from '../../hooks/submissions';
import { SheetContributions } from '../contribute/SheetContributions';
import { SubmissionForm } from './SubmissionForm';

interface Props {
  barcode: string;
}

export function UnknownProduct({ barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const name = useQueuedName(barcode);
  const use = barcodeUse(barcode);

  if (use === 'shopLabel' || use === 'publication') {
    const icon = use === 'shopLabel' ? 'pricetag-outline' : 'book-outline';
    return (
      <>
        <EmptyState icon={icon} title={t(`unknown.${use}Title`)} body={t(`unknown.${use}Body`)} />
        {use === 'shopLabel' && <RecallSearchLink />}
      </>
    );
  }
  if (name !== undefined) {
    return (
      <EmptyState
        icon="time-outline"
        title={t('unknown.queuedTitle')}
        body={t('unknown.queuedBody', { name })}
      />
    );
  }
  return (
    <>
      <EmptyState icon="help" title={t('unknown.title')} body={t('unknown.invite')} />
      <SubmissionForm barcode={barcode} />
      <RecallSearchLink />
      <SheetContributions />
    </>
  );
}
