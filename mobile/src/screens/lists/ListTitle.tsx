import type { ListName } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Drawer } from '../../components/Drawer';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { Note } from '../../components/Note';
import { TitleBar } from '../../components/TitleBar';
import { useIsOnline } from '../../hooks/appServices';
import { useListExport } from '../../hooks/listExport';
import type { ListOrder } from '../../types/list';
import { HouseholdButton } from './HouseholdButton';

const SEARCHABLE_FROM = 8;

interface Props {
  list: ListName;
  order: ListOrder;
  size: number;
  isSearching: boolean;
  onSearch: (isOn: boolean) => void;
}

export function ListTitle({ list, order, size, isSearching, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [isSharing, setSharing] = useState(false);

  return (
    <TitleBar title={t('tabs.Lists')}>
      {(size >= SEARCHABLE_FROM || isSearching) && (
        <IconButton
          label={t('lists.search')}
          icon="search"
          isOn={isSearching}
          onPress={() => onSearch(!isSearching)}
        />
      )}
      <HouseholdButton />
      {size > 0 && (
        <IconButton label={t('lists.shareList')} icon="share-outline" onPress={() => setSharing(true)} />
      )}
      {isSharing && <ShareDrawer list={list} order={order} onClose={() => setSharing(false)} />}
    </TitleBar>
  );
}

/** It stays open under the system's dialog, which iOS would never show while a drawer is closing. */
function ShareDrawer({
  list,
  order,
  onClose,
}: Pick<Props, 'list' | 'order'> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { asLink, asCsv, isSharing } = useListExport(list, order, onClose);
  const isOnline = useIsOnline();
  return (
    <Drawer title={t('lists.shareList')} onClose={onClose}>
      {asLink && !isOnline && <Note icon="cloud-offline-outline" text={t('share.offline')} />}
      {asLink ? (
        <MenuRow label={t('lists.shareLink')} icon="link" busy={isSharing} onPress={asLink} />
      ) : (
        <Note icon="checkmark-done" tone="muted" text={t('share.allTicked')} />
      )}
      <MenuRow label={t('lists.shareCsv')} icon="document-text-outline" onPress={asCsv} />
    </Drawer>
  );
}
