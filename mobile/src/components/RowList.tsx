import { FlashList, type FlashListProps, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACE } from '../theme';
import { useBottomClearance } from './bottomClearance';

interface Props<Item> extends FlashListProps<Item> {
  renderItem: ListRenderItem<Item>;
  /** The page's footer already keeps the list clear of the bottom. */
  aboveFooter?: boolean;
  /** A search or an order: each new one is shown from its first row. */
  scrollsToTopOn?: string;
}

/** By default the first screen is drawn two rows at a time, with a layout after each pair. */
const FIRST_DRAW = { initialDrawBatchSize: 12 };

const Gap = (): ReactElement => <View style={styles.gap} />;

/** A measure can arrive after its row has gone or moved, and FlashList throws when it names an index that it lacks. */
function Cell({ index: _index, onLayout, ...view }: ViewProps & { index: number }): ReactElement {
  const current = useRef(onLayout);
  useLayoutEffect(() => {
    current.current = onLayout;
    return () => void (current.current = undefined);
  });
  return <View {...view} onLayout={(event) => current.current?.(event)} />;
}

/** `data` must not come from a deferred render: FlashList drops its layouts while rendering, before the commit. */
export function RowList<Item>({
  aboveFooter,
  scrollsToTopOn,
  renderItem,
  ...list
}: Props<Item>): ReactElement {
  // When the data shrinks during its first layout, FlashList asks once more for the rows that are gone.
  const renderRow = useCallback<ListRenderItem<Item>>(
    (row) => (row.item === undefined ? null : renderItem(row)),
    [renderItem],
  );
  const clearance = useBottomClearance();
  const flashList = useRef<FlashListRef<Item>>(null);
  useEffect(() => {
    if (scrollsToTopOn !== undefined) flashList.current?.scrollToTop({ animated: false });
  }, [scrollsToTopOn]);
  return (
    <FlashList
      ref={flashList}
      CellRendererComponent={Cell}
      ItemSeparatorComponent={Gap}
      overrideProps={FIRST_DRAW}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.select({ native: 'on-drag' })}
      // On by default, it would hide a row added at the top, and jump when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACE.screen,
        paddingBottom: aboveFooter ? SPACE.rows : clearance,
      }}
      {...list}
      renderItem={renderRow}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACE.rows } });
