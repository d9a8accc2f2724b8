import { LIMITS } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/announce';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { useListActions } from '../../hooks/listActions';
import type { EntryDraft } from '../../hooks/listEntryDraft';
import type { ListEntry } from '../../types/list';

export function QuantityField({ entry, draft }: { entry: ListEntry; draft: EntryDraft }): ReactElement {
  const { t } = useTranslation();
  const { addToQuantity } = useListActions();
  const field = draft.field('quantity');
  const shown = Number(field.value);
  useAnnouncement(t('lists.quantityIs', { quantity: entry.quantity }));

  function step(amount: number): void {
    if (field.error) return field.onChangeText('1');
    draft.save();
    addToQuantity(entry, amount);
  }

  return (
    <Field label={t('lists.quantity')} inputMode="numeric" enterKeyHint="done" selectTextOnFocus {...field}>
      <IconButton label={t('lists.fewer')} icon="remove" disabled={shown <= 1} onPress={() => step(-1)} />
      <IconButton
        label={t('lists.more')}
        icon="add"
        disabled={shown >= LIMITS.quantity}
        onPress={() => step(1)}
      />
    </Field>
  );
}
