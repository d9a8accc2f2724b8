import { type ListName, readStoreUrl } from '@scanner/domain';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { Button } from '../../components/Button';
import { GroupHeading } from '../../components/GroupHeading';
import { RowList } from '../../components/RowList';
import { TOAST_ROOM } from '../../components/Toasts';
import { useOpenStore } from '../../hooks/externalLinks';
import { useListActions } from '../../hooks/listActions';
import { useListEntry } from '../../hooks/lists';
import type { ListSlot } from '../../utils/arrangeList';
import { EntryMenu } from './EntryMenu';
import { type EntryDrawer, EntryRow } from './EntryRow';
import { TickWarning } from './TickWarning';
import { useSteadySlots } from './useSteadySlots';

interface Props {
  list: ListName;
  slots: ListSlot[] | null;
  /** Changes with the order or the search, which both start again from the top. */
  arrangement: string;
  whenNone: ReactElement;
  aboveFooter: boolean;
}

const keyOf = (slot: ListSlot): string => slot.key;
const kindOf = (slot: ListSlot): string => slot.kind;
const RoomForToast = (): ReactElement => <View style={styles.toastRoom} />;

export function ListRows({
  list,
  slots: latest,
  arrangement,
  whenNone,
  aboveFooter,
}: Props): ReactElement | null {
  const { slots, touchProps, release } = useSteadySlots(latest);
  const [drawer, setDrawer] = useState<EntryDrawer | null>(null);
  const [scrolledIn, setScrolledIn] = useState<string | null>(null);
  useEffect(release, [arrangement, release]);

  const renderItem = useCallback(
    ({ item }: { item: ListSlot }) =>
      item.kind === 'entry' ? (
        <EntryRow placed={item.entry} onDrawer={setDrawer} onSwipe={release} />
      ) : (
        <Heading slot={item} />
      ),
    [release],
  );
  function closeDrawer(): void {
    release();
    setDrawer(null);
  }
  if (!slots) return null;

  return (
    <GestureHandlerRootView>
      <View {...touchProps} style={styles.fill}>
        <RowList
          scrollsToTopOn={arrangement}
          aboveFooter={aboveFooter}
          data={slots}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderItem}
          // Once scrolled, a row that another phone adds further up must not push those in view.
          onScroll={({ nativeEvent }) => setScrolledIn(nativeEvent.contentOffset.y > 0 ? arrangement : null)}
          maintainVisibleContentPosition={{ disabled: scrolledIn !== arrangement }}
          ListEmptyComponent={whenNone}
          ListFooterComponent={RoomForToast}
        />
      </View>
      {drawer && <OpenDrawer list={list} drawer={drawer} onClose={closeDrawer} />}
    </GestureHandlerRootView>
  );
}

function OpenDrawer({
  list,
  drawer,
  onClose,
}: {
  list: ListName;
  drawer: EntryDrawer;
  onClose: () => void;
}): ReactElement | null {
  const entry = useListEntry(list, drawer.key);
  const { change } = useListActions();
  // Another phone has removed it. Left open, the drawer would come back with the entry.
  useEffect(() => {
    if (!entry) onClose();
  }, [entry, onClose]);
  if (!entry) return null;
  if (drawer.kind === 'menu') return <EntryMenu entry={entry} onClose={onClose} />;
  return (
    <TickWarning
      pack={{ barcode: entry.key }}
      onAnswer={(isTaken) => {
        onClose();
        if (isTaken) change(entry, { ticked: true });
      }}
    />
  );
}

function Heading({ slot }: { slot: Exclude<ListSlot, { kind: 'entry' }> }): ReactElement {
  const { t } = useTranslation();
  const openStore = useOpenStore();
  if (slot.kind === 'aisle')
    return <GroupHeading title={t(slot.aisle ? `aisles.${slot.aisle}` : 'lists.noMaker')} />;
  const link = readStoreUrl(slot.storeUrl ?? '');
  return (
    <GroupHeading title={slot.name || t('lists.noMaker')}>
      {link.ok && (
        <Button
          label={link.host}
          icon="storefront-outline"
          variant="plain"
          onPress={() => openStore(link.url)}
        />
      )}
    </GroupHeading>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, toastRoom: { height: TOAST_ROOM } });
