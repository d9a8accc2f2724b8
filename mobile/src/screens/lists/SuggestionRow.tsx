import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ProductRow } from '../../components/ProductRow';
import { useEntryLine } from '../../hooks/lists';
import { useLineOf } from '../../hooks/productLine';
import type { Suggestion } from '../../hooks/suggestions';
import type { ListEntry } from '../../types/list';

interface Props {
  suggestion: Suggestion;
  /** Its entry, when it is on the list. */
  entry: ListEntry | undefined;
  onAdd: (name: string) => void;
}

export function SuggestionRow({ suggestion, entry, onAdd }: Props): ReactElement {
  const { t } = useTranslation();
  const lineOf = useLineOf();
  const savedLine = useEntryLine(entry ?? suggestion);
  const { preview, text } = suggestion;
  const line = preview ? lineOf(preview.barcode, preview) : savedLine;
  const name = text ?? line.name;
  const isWanted = entry?.ticked === false;
  const label = [
    t('lists.addNamed', { name }),
    line.recalled && t('recall.tag'),
    isWanted && t('lists.already'),
  ];

  return (
    <ProductRow
      line={line}
      quantity={entry?.quantity}
      label={label.filter(Boolean).join(', ')}
      onPress={() => onAdd(name)}
      mark={
        <Icon
          name={isWanted ? 'checkmark-circle' : 'add-circle-outline'}
          size={28}
          tone={isWanted ? 'good' : 'muted'}
        />
      }
    />
  );
}
