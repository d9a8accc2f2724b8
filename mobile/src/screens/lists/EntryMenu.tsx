import { LIMITS, readStoreUrl } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Drawer } from '../../components/Drawer';
import { Field } from '../../components/Field';
import { MenuRow } from '../../components/MenuRow';
import { StoreCard } from '../../components/StoreCard';
import { Tag } from '../../components/Tag';
import { useIsOnline, usePreference } from '../../hooks/appServices';
import { useOpenStore } from '../../hooks/externalLinks';
import { useListActions } from '../../hooks/listActions';
import { useEntryDraft } from '../../hooks/listEntryDraft';
import { useEntryLine, useFirstAisles } from '../../hooks/lists';
import { useProductSummary } from '../../hooks/productLine';
import { useOpenSheet, useSheet } from '../../hooks/sheet';
import { SPACE } from '../../theme';
import type { ListEntry } from '../../types/list';
import { aisleOfEntry, walkingOrder } from '../../utils/arrangeList';
import { otherList } from '../../utils/listEntries';
import { inBackground } from '../../utils/tasks';
import { AisleRow } from './AisleRow';
import { QuantityField } from './QuantityField';

interface Props {
  entry: ListEntry;
  onClose: () => void;
}

export function EntryMenu({ entry, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const actions = useListActions();
  const product = useProductSummary(entry.key);
  const line = useEntryLine(entry);
  const draft = useEntryDraft(entry);
  const aisle = aisleOfEntry(entry, product, usePreference('language').selected);
  const { firstAisles } = useFirstAisles();
  const [isChoosingAisle, setChoosingAisle] = useState(false);

  const { barcode } = entry;
  const name = entry.text ?? line.name;
  const list = t(`lists.${otherList(entry.list)}`);

  /** Every way out saves what was typed first. */
  const closing = (action?: () => void) => (): void => {
    draft.save();
    onClose();
    action?.();
  };

  if (isChoosingAisle) {
    return (
      <Drawer title={name} onClose={closing()}>
        <View role="radiogroup" aria-label={t('lists.aisle')} style={styles.aisles}>
          {walkingOrder(firstAisles).map((choice) => (
            <AisleRow
              key={choice}
              role="radio"
              aisle={choice}
              isChosen={choice === aisle}
              onPress={closing(() => actions.moveToAisle(entry, choice))}
            />
          ))}
        </View>
      </Drawer>
    );
  }

  return (
    <Drawer title={name} onClose={closing()}>
      {line.recalled && <Tag text={t('recall.banner')} tone="danger" icon="warning" />}
      <QuantityField entry={entry} draft={draft} />
      {barcode === null && (
        <Field
          label={t('lists.wording')}
          icon="pencil"
          enterKeyHint="done"
          maxLength={LIMITS.lineLength}
          {...draft.field('text')}
        />
      )}
      <Field
        label={t('lists.note')}
        icon="chatbox-outline"
        enterKeyHint="done"
        maxLength={LIMITS.noteLength}
        {...draft.field('note')}
      />
      {barcode !== null && <StoreLink barcode={barcode} onClose={closing()} />}
      {barcode !== null && (
        <MenuRow
          label={t('lists.openSheet')}
          icon="reader-outline"
          onPress={closing(() => openSheet(barcode))}
        />
      )}
      <MenuRow
        label={t('lists.aisle')}
        detail={t(aisle ? `aisles.${aisle}` : 'lists.noMaker')}
        icon="footsteps-outline"
        onPress={() => setChoosingAisle(true)}
      />
      <MenuRow
        label={t('lists.moveTo', { list })}
        icon="arrow-redo-outline"
        onPress={closing(() => actions.transfer(entry, 'move'))}
      />
      <MenuRow
        label={t('lists.copyTo', { list })}
        icon="copy-outline"
        onPress={closing(() => actions.transfer(entry, 'copy'))}
      />
      <MenuRow
        label={t('common.remove')}
        icon="trash-outline"
        tone="danger"
        onPress={closing(() => inBackground(actions.remove(entry, name)))}
      />
    </Drawer>
  );
}

/** It refreshes the sheet, since a refresh of the list does not bring a link that the maker has changed. */
function StoreLink({ barcode, onClose }: { barcode: string; onClose: () => void }): ReactElement | null {
  const openStore = useOpenStore();
  const isOnline = useIsOnline();
  const summary = useProductSummary(barcode);
  const product = useSheet(barcode).sheet?.product ?? summary;
  const store = readStoreUrl(product?.storeUrl ?? '');
  if (!product || !store.ok) return null;

  function visit(url: string): void {
    // The offline toast would lie behind the drawer; iOS shows no browser while a drawer is closing.
    if (!isOnline) onClose();
    openStore(url);
  }

  return <StoreCard makerName={product.makerName} host={store.host} onPress={() => visit(store.url)} />;
}

const styles = StyleSheet.create({ aisles: { gap: SPACE.rows } });
