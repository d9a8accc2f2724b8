import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ProductRow } from '../../components/ProductRow';
import { Touchable } from '../../components/Touchable';
import { useListActions } from '../../hooks/listActions';
import { useEntryLine, useListEntry } from '../../hooks/lists';
import { useOpenSheet } from '../../hooks/sheet';
import { type Theme, useStyles } from '../../theme';
import { MEMBER_FILLS } from '../../theme/memberColors';
import type { ListEntry } from '../../types/list';
import { joinDetails } from '../../utils/productText';
import { SwipeToDelete } from './SwipeToDelete';

/** A name of this many characters fits on one line of the narrowest phone. */
const SHORT_NAME = 12;

export interface EntryDrawer {
  kind: 'menu' | 'recall';
  key: string;
}

interface Props {
  /** As it was when the list was arranged. Once removed, it is drawn faded for as long as it keeps its place. */
  placed: ListEntry;
  onDrawer: (drawer: EntryDrawer) => void;
  onSwipe: () => void;
}

/** It watches its own entry, so a tick draws this row alone again. */
export const EntryRow = memo(function EntryRow({ placed, onDrawer, onSwipe }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const openSheet = useOpenSheet();
  const actions = useListActions();
  const current = useListEntry(placed.list, placed.key);
  const entry = current ?? placed;
  const line = useEntryLine(entry);

  const { list, key, barcode, ticked, tickedBy, quantity, note } = entry;
  const name = entry.text ?? line.name;
  const openMenu = (): void => onDrawer({ kind: 'menu', key });
  // Only where the row has room to spare: a tick must not change its height.
  const hasSpareLine = barcode === null && name.length <= SHORT_NAME;
  const detail =
    joinDetails(line.detail, note) || (tickedBy && hasSpareLine ? t(`memberColours.${tickedBy}`) : '');

  function remove(): Promise<void> {
    onSwipe();
    return actions.remove(entry, name);
  }

  return (
    <View style={!current && styles.removed}>
      {/* Keyed, or a recycled row would stay swiped open. */}
      <SwipeToDelete key={key} onDelete={remove}>
        <ProductRow
          line={{ ...line, detail }}
          quantity={quantity}
          struck={ticked}
          onPress={barcode === null ? openMenu : () => openSheet(barcode)}
          onLongPress={openMenu}
        >
          <View style={styles.buttons}>
            <IconButton
              label={t('common.options', { name })}
              icon="ellipsis-horizontal"
              variant="bare"
              onPress={openMenu}
            />
            {list === 'favourite' && (
              <IconButton
                label={`${t('lists.toRepurchase')}, ${name}`}
                icon="repeat"
                variant="bare"
                onPress={() => actions.transfer(entry, 'copy')}
              />
            )}
          </View>
          <Touchable
            role="checkbox"
            label={t('lists.inBasket', { name })}
            accessibilityHint={tickedBy ? t(`memberColours.${tickedBy}`) : undefined}
            aria-checked={ticked}
            onPress={() => actions.toggle(entry, () => onDrawer({ kind: 'recall', key }))}
            style={styles.target}
          >
            <View
              style={[
                styles.box,
                ticked && styles.ticked,
                tickedBy && { backgroundColor: MEMBER_FILLS[tickedBy] },
              ]}
            >
              {ticked && <Icon name={tickedBy ? 'checkmark-done' : 'checkmark'} tone="onFill" />}
            </View>
          </Touchable>
        </ProductRow>
      </SwipeToDelete>
    </View>
  );
});

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    removed: { opacity: 0.35, pointerEvents: 'none' },
    buttons: { justifyContent: 'center', marginHorizontal: -4 },
    target: { width: 56, alignItems: 'center', justifyContent: 'center' },
    box: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 16,
      borderWidth: 2,
      borderColor: colors.muted,
    },
    ticked: { borderWidth: 0, backgroundColor: colors.selected },
  });
}
