import type { ListName } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Choices } from '../../components/Choices';
import { Drawer } from '../../components/Drawer';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { TitleBar } from '../../components/TitleBar';
import { usePreference } from '../../hooks/appServices';
import { useListExport } from '../../hooks/listExport';
import { useHasUnsentEdits } from '../../hooks/lists';
import { LIST_ORDERS } from '../../types/list';

const SEARCHABLE_FROM = 8;
const ORDER_NAMES = { added: 'lists.byAdded', name: 'lists.byName', maker: 'lists.byMaker' } as const;

interface Props {
  list: ListName;
  size: number;
  isSearching: boolean;
  onSearch: (isOn: boolean) => void;
}

export function ListTitle({ list, size, isSearching, onSearch }: Props): ReactElement {
  const { t } = useTranslation();
  const [drawer, setDrawer] = useState<'sort' | 'share' | null>(null);
  const close = (): void => setDrawer(null);

  return (
    <TitleBar title={t('tabs.Lists')}>
      <UnsentMark />
      {(size >= SEARCHABLE_FROM || isSearching) && (
        <IconButton
          label={t('lists.search')}
          icon="search"
          isOn={isSearching}
          onPress={() => onSearch(!isSearching)}
        />
      )}
      {size > 1 && (
        <IconButton label={t('lists.sort')} icon="swap-vertical" onPress={() => setDrawer('sort')} />
      )}
      {size > 0 && (
        <IconButton label={t('lists.shareList')} icon="share-outline" onPress={() => setDrawer('share')} />
      )}
      {drawer === 'sort' && <SortDrawer onClose={close} />}
      {drawer === 'share' && <ShareDrawer list={list} onClose={close} />}
    </TitleBar>
  );
}

/** It keeps its room when there is nothing to send, so that nothing moves as it comes and goes. */
function UnsentMark(): ReactElement {
  const { t } = useTranslation();
  const isWaiting = useHasUnsentEdits();
  return (
    <View style={styles.mark}>
      {isWaiting && (
        <View accessible role="img" aria-label={t('lists.waiting')}>
          <Icon name="cloud-upload-outline" size={20} tone="muted" />
        </View>
      )}
    </View>
  );
}

function SortDrawer({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { selected, onSelect } = usePreference('listOrder');
  return (
    <Drawer title={t('lists.sort')} onClose={onClose}>
      <Choices
        kind="pills"
        label={t('lists.sort')}
        values={LIST_ORDERS}
        selected={selected}
        nameOf={(order) => t(ORDER_NAMES[order])}
        onSelect={(order) => {
          onSelect(order);
          onClose();
        }}
      />
    </Drawer>
  );
}

/** It stays open under the system's dialog, which iOS would never show while a drawer is closing. */
function ShareDrawer({ list, onClose }: { list: ListName; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { asLink, asCsv, isSharing } = useListExport(list, onClose);
  return (
    <Drawer title={t('lists.shareList')} onClose={onClose}>
      <MenuRow label={t('lists.shareLink')} icon="link" busy={isSharing} onPress={asLink} />
      <MenuRow label={t('lists.shareCsv')} icon="document-text-outline" onPress={asCsv} />
    </Drawer>
  );
}

const styles = StyleSheet.create({ mark: { width: 20 } });
