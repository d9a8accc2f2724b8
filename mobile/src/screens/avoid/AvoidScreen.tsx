import { foldText, searchMatcher } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../../components/MenuRow';
import { Note } from '../../components/Note';
import { Page } from '../../components/Page';
import { SearchField } from '../../components/SearchField';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { useAddAvoided, useAvoidChoices } from '../../hooks/avoid';
import { useAvoidOptions } from '../../hooks/avoidOptions';
import type { AvoidOption } from '../../types/avoid';
import { inBackground } from '../../utils/tasks';
import { AvoidPills } from './AvoidPills';

const MAX_TYPED_LENGTH = 80;
const MAX_SUGGESTIONS = 12;
const OWN_LISTS = ['additives', 'cosmetics', 'words'] as const;

/** "kiwi, lait" is two choices. A word that names an option becomes that option, which also finds butter and whey. */
function typedChoices(typed: string, options: AvoidOption[]): AvoidOption[] {
  const compact = (text: string): string => foldText(text).replaceAll(' ', '');
  return typed
    .split(/[,;]/)
    .map((word) => word.trim().toLowerCase())
    .filter((word) => /[\p{L}\d]/u.test(word))
    .map(
      (word) =>
        options.find(
          ({ list, key, name }) =>
            compact(list === 'additives' ? key : name) === compact(word) && list !== 'cosmetics',
        ) ?? { list: 'words', key: word, name: word },
    );
}

export function AvoidScreen(): ReactElement {
  const { t } = useTranslation();
  const options = useAvoidOptions();
  const add = useAddAvoided();
  const [typed, setTyped] = useState('');
  const isSearching = typed.trim() !== '';
  const words = typedChoices(typed, options);
  const matches = searchMatcher(typed);

  // The text stays in the field until it is stored.
  const choose = (chosen: AvoidOption[]): void =>
    inBackground(Promise.all(chosen.map(add)).then(() => setTyped('')));

  const header = (
    <>
      <TitleBar hasBack title={t('avoid.title')} />
      <SearchField
        label={t('avoid.search')}
        placeholder={t('avoid.placeholder')}
        value={typed}
        maxLength={MAX_TYPED_LENGTH}
        autoCapitalize="none"
        enterKeyHint="done"
        onChangeText={setTyped}
        onSubmitEditing={() => words.length > 0 && choose(words)}
      />
    </>
  );
  if (!isSearching) {
    return (
      <Page header={header}>
        <Chosen options={options} />
      </Page>
    );
  }

  const suggestions = options
    .filter((option) => !words.includes(option) && matches(option))
    .slice(0, MAX_SUGGESTIONS);
  return (
    <Page header={header}>
      {words.length > 0 ? (
        <MenuRow
          label={t('avoid.addTyped', {
            words: words.map(({ name }) => t('avoid.quoted', { word: name })).join(', '),
          })}
          detail={words.some(({ list }) => list === 'words') ? t('avoid.wordHint') : undefined}
          icon="hand-left-outline"
          onPress={() => choose(words)}
        />
      ) : (
        <Txt tone="muted">{t('avoid.needsLetters')}</Txt>
      )}
      {suggestions.map((option) => (
        <MenuRow
          key={option.list + option.key}
          label={option.name}
          icon="add-circle-outline"
          onPress={() => choose([option])}
        />
      ))}
    </Page>
  );
}

function Chosen({ options }: { options: AvoidOption[] }): ReactElement {
  const { t } = useTranslation();
  const choices = useAvoidChoices();
  // An entry that is turned off stays in view, so that a slip can be undone and no pill moves under the finger.
  const [initial] = useState(choices);
  const own = OWN_LISTS.flatMap((list) =>
    [...new Set([...initial[list], ...choices[list]])].map(
      (key) =>
        options.find((option) => option.list === list && option.key === key) ?? { list, key, name: key },
    ),
  );

  return (
    <>
      <Note icon="lock-closed-outline" tone="muted" text={t('avoid.private')} />
      {own.length > 0 && <AvoidPills title={t('avoid.own')} options={own} />}
      <AvoidPills title={t('sheet.allergens')} options={options.filter(({ list }) => list === 'allergens')} />
      <AvoidPills title={t('avoid.groups')} options={options.filter(({ list }) => list === 'groups')} />
      <Txt variant="detail" tone="muted">
        {t('avoid.limits')}
      </Txt>
    </>
  );
}
