import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../theme';
import { useBottomClearance } from './bottomClearance';

interface Props<Item> extends FlashListProps<Item> {
  /** The page's footer already keeps the list clear of the bottom. */
  aboveFooter?: boolean;
}

const Gap = (): ReactElement => <View style={styles.gap} />;

export function RowList<Item>({ aboveFooter, ...list }: Props<Item>): ReactElement {
  const clearance = useBottomClearance();
  return (
    <FlashList
      ItemSeparatorComponent={Gap}
      keyboardShouldPersistTaps="handled"
      // On by default, it would hide a row added at the top, and jump when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: SPACE.screen,
        paddingBottom: aboveFooter ? SPACE.rows : clearance,
      }}
      {...list}
    />
  );
}

const styles = StyleSheet.create({ gap: { height: SPACE.rows } });
