import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/MenuRow';
import { useOfflineCatalogue } from '../../hooks/offlineCatalogue';
import { useFormats } from '../../i18n/formats';

/** In Settings, and under a sheet's "No connection". */
export function OfflineCatalogueLink(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { isWanted, copy, progress } = useOfflineCatalogue();

  function describe(): string {
    if (progress !== null) return t('offline.downloading', { percent: Math.floor(progress * 100) });
    if (copy) return t('offline.ready', { date: formats.date(copy.builtAt) });
    return t(isWanted ? 'offline.unfinished' : 'offline.invitation');
  }

  return (
    <MenuRow
      label={t('offline.title')}
      detail={describe()}
      icon="cloud-download-outline"
      onPress={() => navigation.navigate('OfflineCatalogue')}
    />
  );
}
