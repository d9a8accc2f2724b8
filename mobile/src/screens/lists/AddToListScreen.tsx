import { LIMITS, readTypedLine } from '@scanner/domain';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupHeading } from '../../components/GroupHeading';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { useListActions } from '../../hooks/listActions';
import { useListEntries } from '../../hooks/lists';
import { useKeepSummary } from '../../hooks/productSearch';
import { type Suggestion, type SuggestionGroup, useSuggestions } from '../../hooks/suggestions';
import type { Listable } from '../../types/list';
import type { ScreenProps } from '../../types/routes';
import { createSubjectIndex, listableOf, type Subject, subjectOf } from '../../utils/listEntries';
import { inBackground } from '../../utils/tasks';
import { SuggestionRow } from './SuggestionRow';
import { useIsDoubleTap } from './useIsDoubleTap';

const JUST_ADDED_SHOWN = 3;

type Row = SuggestionGroup | Suggestion;
const keyOf = (row: Row): string => (typeof row === 'string' ? row : (row.barcode ?? `text ${row.text}`));
const lineCount = (text: string): number => text.split('\n').length;

/** It stays open, because a list is written several items at a time. */
export function AddToListScreen({ route: { params } }: ScreenProps<'AddToList'>): ReactElement {
  const { t } = useTranslation();
  const { list } = params;
  const actions = useListActions();
  const keepSummary = useKeepSummary();
  const entries = useListEntries(list);
  const listed = useMemo(() => createSubjectIndex(entries), [entries]);
  const [{ typed, wasSubmitted }, setField] = useState({ typed: '', wasSubmitted: false });
  const [justAdded, setJustAdded] = useState<Subject[]>([]);
  const isDoubleTap = useIsDoubleTap();

  const { text, quantity } = readTypedLine(typed);
  const { groups, catalogue, status, loadMore, readItems, resolveLine } = useSuggestions(
    list,
    text,
    justAdded.filter(listed.find),
  );
  const rows = groups.flatMap(([group, suggestions]): Row[] =>
    suggestions.length > 0 ? [group, ...suggestions] : [],
  );
  const [problem] = readItems(typed).refused;
  const errors = {
    text: t('unknown.badText', { max: LIMITS.lineLength }),
    code: wasSubmitted ? t('scanner.unreadable') : undefined,
  };

  function add(items: Listable[], name: string, keptInField = ''): void {
    const subjects = items.map(subjectOf);
    catalogue
      .filter(({ barcode }) => subjects.some((subject) => subject.barcode === barcode))
      .forEach(keepSummary);
    if (items.length > 1) inBackground(actions.addAll(list, items));
    else if (items[0]) actions.add(list, items[0], name);
    setField({ typed: keptInField, wasSubmitted: true });
  }
  const showAsAdded = (items: Listable[]): void =>
    setJustAdded((earlier) => [...items.map(subjectOf).reverse(), ...earlier].slice(0, JUST_ADDED_SHOWN));

  function submit(lines: string): void {
    const { items, refused } = readItems(lines);
    add(items, lines, refused.map(({ line }) => line).join('\n'));
    showAsAdded(items);
    const [line] = items;
    if (line && 'text' in line)
      inBackground(resolveLine(line.text).then((barcode) => barcode && showAsAdded([{ barcode }])));
  }

  function type(next: string): void {
    // A new line break is a paste, or a browser's Enter, wherever the cursor was.
    if (lineCount(next) > lineCount(typed)) submit(next.replace('\n', '') === typed ? typed : next);
    else setField({ typed: next, wasSubmitted: false });
  }

  function pick(suggestion: Suggestion, name: string): void {
    if (isDoubleTap(keyOf(suggestion), typed !== '')) return;
    const items = [{ ...listableOf(suggestion), quantity }];
    add(items, name);
    if (typed !== '') showAsAdded(items);
  }

  const header = (
    <>
      <TitleBar hasBack title={t('lists.addTo', { list: t(`lists.${list}`) })} />
      <SearchField
        autoFocus
        // A field of one line would turn the line breaks of a paste into spaces.
        multiline
        numberOfLines={lineCount(typed)}
        label={t('lists.addField')}
        placeholder={t('lists.addExample')}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        value={typed}
        onChangeText={type}
        onSubmitEditing={() => submit(typed)}
        error={problem && errors[problem.reason]}
      />
      {text !== '' && !problem && (
        <MenuRow
          label={t('lists.addLine', { text })}
          flag={quantity ? `×${quantity}` : undefined}
          icon="pencil"
          onPress={() => isDoubleTap(typed, true) || submit(typed)}
        />
      )}
    </>
  );
  const isCatalogueOut = status === 'offline' || status === 'failed';
  const remark = isCatalogueOut
    ? t('lists.noCatalogue')
    : rows.length === 0 && typed === '' && t('lists.addHint');

  return (
    <Page fixed header={header}>
      <RowList
        data={rows}
        scrollsToTopOn={typed}
        keyExtractor={keyOf}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <GroupHeading title={t(`suggestions.${item}`)} />
          ) : (
            <SuggestionRow suggestion={item} entry={listed.find(item)} onAdd={(name) => pick(item, name)} />
          )
        }
        onEndReached={loadMore}
        ListFooterComponent={
          remark ? (
            <Txt tone="muted" centered>
              {remark}
            </Txt>
          ) : null
        }
        ListFooterComponentStyle={{ paddingTop: 14 }}
      />
    </Page>
  );
}
