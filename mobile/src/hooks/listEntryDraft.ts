import { createLineIndex, type EntryPatch, LIMITS, lineText, noteText, quantity } from '@scanner/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { ListEntry } from '../types/list';
import { useListActions } from './listActions';
import { useListEntries } from './lists';

const RULES = { text: lineText, note: noteText, quantity: z.coerce.number().pipe(quantity) };
type FieldName = keyof typeof RULES;

export interface EntryDraft {
  field: (name: FieldName) => {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
    onBlur: () => void;
    onSubmitEditing: () => void;
  };
  /** Saves what was typed and is valid. The rest stays in its field, with its error. */
  save: () => void;
}

/** The fields of an entry's menu. Only those that were typed in are saved, so another phone's edits to the others hold. */
export function useEntryDraft(entry: ListEntry): EntryDraft {
  const { t } = useTranslation();
  const { change } = useListActions();
  const entries = useListEntries(entry.list);
  const [typed, setTyped] = useState<Partial<Record<FieldName, string>>>({});

  function errorOf(name: FieldName): string | undefined {
    const text = typed[name];
    if (text === undefined) return undefined;
    if (!RULES[name].safeParse(text).success) {
      if (name === 'quantity') return t('lists.badQuantity', { max: LIMITS.quantity });
      return t('unknown.badText', { max: name === 'note' ? LIMITS.noteLength : LIMITS.lineLength });
    }
    const isTaken =
      name === 'text' && createLineIndex(entries.filter(({ key }) => key !== entry.key)).find(text);
    return isTaken ? t('lists.already') : undefined;
  }

  function save(): void {
    const names = Object.keys(typed) as FieldName[];
    const valid = names.filter((name) => !errorOf(name));
    if (valid.length === 0) return;
    const fields: EntryPatch = Object.fromEntries(
      valid.map((name) => [name, RULES[name].parse(typed[name])]),
    );
    change(entry, fields);
    setTyped(Object.fromEntries(names.filter(errorOf).map((name) => [name, typed[name]])));
  }

  return {
    save,
    field: (name) => ({
      value: typed[name] ?? String(entry[name] ?? ''),
      error: errorOf(name),
      onChangeText: (text) => setTyped((others) => ({ ...others, [name]: text })),
      onBlur: save,
      onSubmitEditing: save,
    }),
  };
}
