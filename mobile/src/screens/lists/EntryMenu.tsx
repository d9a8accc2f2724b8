import { LIMITS, type ListName, readStoreUrl } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../components/announce';
import { Card } from '../../components/Card';
import { Drawer } from '../../components/Drawer';
import { IconButton } from '../../components/IconButton';
import { MenuRow } from '../../components/MenuRow';
import { StoreCard } from '../../components/StoreCard';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { useIsOnline } from '../../hooks/appServices';
import { useOpenStore } from '../../hooks/externalLinks';
import { useListActions } from '../../hooks/listActions';
import { useEntryLine, useListEntry } from '../../hooks/lists';
import { useProductSummary } from '../../hooks/productLine';
import { useOpenSheet } from '../../hooks/sheet';
import { RADIUS } from '../../theme';
import { inBackground } from '../../utils/tasks';

interface Props {
  list: ListName;
  entryKey: string;
  onClose: () => void;
}

export function EntryMenu({ list, entryKey, onClose }: Props): ReactElement | null {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const actions = useListActions();
  const openStore = useOpenStore();
  const isOnline = useIsOnline();
  const entry = useListEntry(list, entryKey);
  const product = useProductSummary(entryKey);
  const { name, recalled } = useEntryLine(entry);
  useAnnouncement(entry && t('lists.quantityIs', { quantity: entry.quantity }));
  if (!entry) return null;

  const { barcode, quantity } = entry;
  const store = readStoreUrl(product?.storeUrl ?? '');

  function visit(url: string): void {
    // The offline toast would lie behind the drawer; iOS shows no browser while a drawer is closing.
    if (!isOnline) onClose();
    openStore(url);
  }

  return (
    <Drawer title={name} onClose={onClose}>
      {recalled && <Tag text={t('recall.banner')} tone="danger" icon="warning" />}
      <Card style={styles.stepper}>
        <Txt variant="label" style={styles.name}>
          {t('lists.quantity')}
        </Txt>
        <IconButton
          label={t('lists.fewer')}
          icon="remove"
          disabled={quantity === 1}
          onPress={() => actions.addToQuantity(entry, -1)}
        />
        <Txt variant="heading" centered style={styles.quantity}>
          {quantity}
        </Txt>
        <IconButton
          label={t('lists.more')}
          icon="add"
          disabled={quantity === LIMITS.quantity}
          onPress={() => actions.addToQuantity(entry, 1)}
        />
      </Card>
      {product && store.ok && (
        <StoreCard makerName={product.makerName} host={store.host} onPress={() => visit(store.url)} />
      )}
      {barcode !== null && (
        <MenuRow
          label={t('lists.openSheet')}
          icon="reader-outline"
          onPress={() => {
            onClose();
            openSheet(barcode);
          }}
        />
      )}
      <MenuRow
        label={t('common.remove')}
        icon="trash-outline"
        tone="danger"
        onPress={() => {
          onClose();
          inBackground(actions.remove(entry, name));
        }}
      />
    </Drawer>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, borderRadius: RADIUS.row },
  name: { flex: 1 },
  quantity: { minWidth: 32 },
});
