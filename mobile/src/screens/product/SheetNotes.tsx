import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { useFormats } from '../../i18n/formats';
import type { LoadState } from '../../types/loading';
import { OfflineCatalogueLink } from '../offline/OfflineCatalogueLink';

export function SavedCopyNote({ savedAt }: { savedAt: number }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return <Note icon="cloud-offline-outline" text={t('sheet.savedCopy', { date: formats.date(savedAt) })} />;
}

export function ShopCodeNote(): ReactElement {
  const { t } = useTranslation();
  return <Note icon="information-circle-outline" text={t('sheet.shopCode')} />;
}

export function NoSheetYet({ waiting }: { waiting: LoadState }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LoadStateView {...waiting} offlineHint={t('sheet.offlineHint')} />
      {waiting.state === 'offline' && <OfflineCatalogueLink />}
    </>
  );
}
