import { readStoreUrl } from '@scanner/domain';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type OneFieldForm, useOneFieldForm } from './oneFieldForm';
import { useToast } from './toast';

/** An https address, or null for an empty field. */
const linkInput = z.string().transform((typed, context) => {
  if (typed.trim() === '') return null;
  const link = readStoreUrl(typed);
  if (link.ok) return link.url;
  context.addIssue(link.problem);
  return z.NEVER;
});

export function useLinkForm(saved: string | null, save: (url: string | null) => Promise<void>): OneFieldForm {
  const { t } = useTranslation();
  const toast = useToast();
  return useOneFieldForm({
    schema: linkInput,
    saved: saved ?? '',
    explain(typed) {
      const link = readStoreUrl(typed);
      return link.ok ? '' : t(`store.${link.problem}`);
    },
    async submit(url) {
      await save(url);
      toast({ text: t(url ? 'maker.linkSaved' : 'maker.linkCleared') });
    },
  });
}
