import { api, LIMITS, type ListName, type RequestOf, type Share, type SharedItem } from '@scanner/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../services/api/errors';
import { request } from '../services/api/request';
import { shareText } from '../services/device/shareDialog';
import type { LoadState } from '../types/loading';
import { joinDetails } from '../utils/productText';
import { useIsOnline, useShopper } from './appServices';
import { loadStateOf } from './loadState';
import { useToast } from './toast';

/** Short, because the shopper is waiting for the dialog and the text alone will do. */
const LINK_TIMEOUT_MS = 4000;

interface Outgoing {
  text: string;
  subject: RequestOf<typeof api.createShare>['body'];
}

/** Opens the system's share dialog with the text and a link, or the text alone when no link can be made. */
export function useShare(onDone?: () => void): { share: (outgoing: Outgoing) => void; isSharing: boolean } {
  const { t } = useTranslation();
  const { call } = useShopper();
  const isOnline = useIsOnline();
  const toast = useToast();

  async function openDialog(message: string): Promise<void> {
    try {
      if ((await shareText(message)) === 'copied') toast({ text: t('share.copied') });
    } catch {
      toast({ text: t('common.failed') });
    }
    onDone?.();
  }

  const { mutate, isPending } = useMutation({
    async mutationFn({ text, subject }: Outgoing) {
      const link =
        isOnline &&
        (await call(api.createShare, { body: subject }, { timeoutMs: LINK_TIMEOUT_MS }).catch(() => null));
      // Not awaited: iOS may never say that its dialog has closed.
      void openDialog(link ? `${text}\n${link.url}` : text);
    },
  });
  return { share: mutate, isSharing: isPending };
}

type IncomingShare =
  { kind: 'found'; share: Share } | { kind: 'expired' | 'unknown' } | { kind: 'waiting'; waiting: LoadState };

export function useIncomingShare(token: string): IncomingShare {
  const query = useQuery({
    queryKey: ['share', token],
    queryFn: () => request(api.getShare, { params: { token } }),
    gcTime: 0,
  });
  if (isApiError(query.error, 'share_expired')) return { kind: 'expired' };
  if (isApiError(query.error, 'share_unknown')) return { kind: 'unknown' };
  return query.data ? { kind: 'found', share: query.data } : { kind: 'waiting', waiting: loadStateOf(query) };
}

interface Saving {
  list: ListName;
  items: SharedItem[];
}

/** Adds a share's items to a list, skipping those that are on it already. */
export function useSaveShare(onSaved: () => void): { save: (saving: Saving) => void; isSaving: boolean } {
  const { t } = useTranslation();
  const { lists, sheets } = useShopper();
  const toast = useToast();

  const { mutate, isPending } = useMutation({
    async mutationFn({ list, items }: Saving) {
      await sheets.mergeSummaries(items.flatMap((item) => item.product ?? []));
      return lists.add(
        list,
        items.map(({ barcode, text, quantity }) =>
          barcode === null ? { text: text ?? '', quantity } : { barcode, quantity },
        ),
      );
    },
    onSuccess({ added, duplicates, overflow }) {
      const text = joinDetails(
        t('share.saved', { count: added }),
        duplicates > 0 && t('share.skipped', { count: duplicates }),
        overflow > 0 && t('lists.full', { max: LIMITS.listItems }),
      );
      toast({ text, isWarning: overflow > 0 });
      onSaved();
    },
  });
  return { save: mutate, isSaving: isPending };
}
