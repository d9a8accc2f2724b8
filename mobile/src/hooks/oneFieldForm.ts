import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback } from 'react';
import { type Control, type FieldError, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { describeFailure } from './failures';

interface Values {
  text: string;
}

interface Rules<Parsed> {
  schema: z.ZodType<Parsed, string>;
  /** Says why the schema refuses a text. */
  explain: (typed: string) => string;
  /** Resolves with false when the text turns out to be wrong. */
  submit: (parsed: Parsed) => Promise<unknown>;
  /** What the field shows until it is edited. */
  saved?: string;
}

export interface OneFieldForm {
  typed: string;
  setTyped: (text: string) => void;
  hasDraft: boolean;
  isBusy: boolean;
  submit: () => void;
  /** For a `BoundField`. */
  field: { control: Control<Values>; name: 'text'; explain: (error: FieldError) => string };
}

/** A form of one field. A failure is shown beside the text, which stays; after a success it shows `saved` again. */
export function useOneFieldForm<Parsed>({
  schema,
  explain,
  submit,
  saved = '',
}: Rules<Parsed>): OneFieldForm {
  const { t } = useTranslation();
  const { control, formState, getValues, handleSubmit, setError, setValue, reset } = useForm<Values>({
    resolver: zodResolver(z.object({ text: schema }), undefined, { raw: true }),
    values: { text: saved },
    resetOptions: { keepDirtyValues: true },
  });
  const typed = useWatch({ control, name: 'text' });

  const send = handleSubmit(async ({ text }) => {
    try {
      if ((await submit(schema.parse(text))) === false) return setError('text', { type: 'wrong' });
    } catch (error) {
      return setError('text', { type: 'failure', message: describeFailure(error, t) });
    }
    // More may have been typed meanwhile.
    if (getValues('text') === text) reset(undefined, { keepDirtyValues: false });
  });

  return {
    typed,
    setTyped: useCallback((text) => setValue('text', text, { shouldDirty: true }), [setValue]),
    hasDraft: typed.trim() !== saved,
    isBusy: formState.isSubmitting,
    submit: () => void (formState.isSubmitting || send()),
    field: {
      control,
      name: 'text',
      explain: ({ type, message = '' }) => (type === 'failure' ? message : explain(typed)),
    },
  };
}
