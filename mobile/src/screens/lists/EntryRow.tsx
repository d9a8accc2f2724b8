import type { ListName } from '@scanner/domain';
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
import { SwipeToDelete } from './SwipeToDelete';

interface Props {
  list: ListName;
  entryKey: string;
  onMenu: (entryKey: string) => void;
}

/** It watches its own entry, so a tick draws this row alone again. */
export const EntryRow = memo(function EntryRow({ list, entryKey, onMenu }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const openSheet = useOpenSheet();
  const actions = useListActions();
  const entry = useListEntry(list, entryKey);
  const line = useEntryLine(entry);
  if (!entry) return null;

  const { barcode, text, ticked, quantity } = entry;
  const { name } = line;
  const openMenu = (): void => onMenu(entryKey);

  return (
    // Keyed, or a recycled row would stay swiped open.
    <SwipeToDelete key={entryKey} onDelete={() => actions.remove(entry, name)}>
      <ProductRow
        line={line}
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
              onPress={() =>
                actions.add('repurchase', text === null ? { barcode: entryKey } : { text }, name)
              }
            />
          )}
        </View>
        <Touchable
          role="checkbox"
          label={t('lists.inBasket', { name })}
          aria-checked={ticked}
          onPress={() => actions.toggle(entry)}
          style={styles.target}
        >
          <View style={[styles.box, ticked && styles.ticked]}>
            {ticked && <Icon name="checkmark" tone="onFill" />}
          </View>
        </Touchable>
      </ProductRow>
    </SwipeToDelete>
  );
});

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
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
    ticked: { borderColor: colors.selected, backgroundColor: colors.selected },
  });
}
