import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { useIncomingShare } from '../../hooks/sharing';
import type { ScreenProps } from '../../types/routes';
import { SharedList } from './SharedList';

/** Where a share's link leads: on to a product's sheet, or to a list's preview. */
export function ShareScreen({ route, navigation }: ScreenProps<'Share'>): ReactElement {
  const { t } = useTranslation();
  const incoming = useIncomingShare(route.params.token);
  const barcode = incoming.kind === 'found' ? incoming.share.barcode : null;
  useEffect(() => {
    if (barcode) navigation.replace('Product', { barcode });
  }, [barcode, navigation]);

  if (incoming.kind === 'found' && !barcode) return <SharedList share={incoming.share} />;
  return (
    <Page header={<TitleBar hasBack />}>
      {incoming.kind === 'waiting' && <LoadStateView {...incoming.waiting} />}
      {(incoming.kind === 'expired' || incoming.kind === 'unknown') && (
        <EmptyState icon="hourglass-outline" title={t(`share.${incoming.kind}`)} body={t('share.askAgain')} />
      )}
    </Page>
  );
}
