import { LIMITS, lineText, type ListName, toBarcodeKey } from '@scanner/domain';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { useListActions } from '../../hooks/listActions';
import { useListEntry } from '../../hooks/lists';
import { useProductLine } from '../../hooks/productLine';
import { useSuggestions } from '../../hooks/suggestions';
import type { Listable } from '../../types/list';
import type { ScreenProps } from '../../types/routes';

const DOUBLE_TAP_MS = 400;
const DIGITS_OF_A_CODE = /^ *(\d *){8,14}$/;

/** It stays open, because a list is written several items at a time. */
export function AddToListScreen({ route: { params } }: ScreenProps<'AddToList'>): ReactElement {
  const { t } = useTranslation();
  const { list } = params;
  const actions = useListActions();
  const [typed, setTyped] = useState('');
  const suggestions = useSuggestions(typed);
  const { data: text } = lineText.safeParse(typed);
  const barcode = toBarcodeKey(typed);
  const isBadCode = !barcode && DIGITS_OF_A_CODE.test(typed);
  const [isMistyped, setMistyped] = useState(false);
  const movedAt = useRef(0);
  const isRefused = text === undefined && typed.trim() !== '';
  const error = isRefused ? t('unknown.badText', { max: LIMITS.lineLength }) : undefined;

  function type(next: string): void {
    setTyped(next);
    setMistyped(false);
  }

  function add(item: Listable, name: string): void {
    // Emptying the field moves the rows, and a double tap would add the one that came under the finger.
    if (typed !== '') movedAt.current = performance.now();
    else if (performance.now() - movedAt.current < DOUBLE_TAP_MS) return;
    actions.add(list, item, name);
    type('');
  }

  function addTyped(): void {
    if (isBadCode) setMistyped(true);
    else if (text) add(barcode ? { barcode } : { text }, text);
  }

  const header = (
    <>
      <TitleBar hasBack title={t('lists.addTo', { list: t(`lists.${list}`) })} />
      <SearchField
        autoFocus
        label={t('lists.addField')}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={type}
        onSubmitEditing={addTyped}
        error={isMistyped ? t('scanner.unreadable') : error}
      />
      {text && !isBadCode && (
        <MenuRow label={t('lists.addLine', { text })} icon="pencil" onPress={addTyped} />
      )}
    </>
  );
  return (
    <Page fixed header={header}>
      <RowList
        data={suggestions}
        keyExtractor={(barcode) => barcode}
        renderItem={({ item }) => <Suggestion list={list} barcode={item} onAdd={add} />}
        ListEmptyComponent={
          <Txt tone="muted" centered>
            {t('lists.addHint')}
          </Txt>
        }
      />
    </Page>
  );
}

interface SuggestionProps {
  list: ListName;
  barcode: string;
  onAdd: (item: Listable, name: string) => void;
}

function Suggestion({ list, barcode, onAdd }: SuggestionProps): ReactElement {
  const { t } = useTranslation();
  const line = useProductLine(barcode);
  const isListed = useListEntry(list, barcode) !== undefined;
  const { name, recalled } = line;
  const label = [t('lists.addNamed', { name }), recalled && t('recall.tag'), isListed && t('lists.already')];

  return (
    <ProductRow
      line={line}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onAdd({ barcode }, name)}
      mark={
        <Icon
          name={isListed ? 'checkmark-circle' : 'add-circle-outline'}
          size={28}
          tone={isListed ? 'good' : 'muted'}
        />
      }
    />
  );
}
