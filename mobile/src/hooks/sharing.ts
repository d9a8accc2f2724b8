import {
  api,
  productSummary,
  type ListName,
  type RequestOf,
  type Share,
  type SharedItem,
} from '@scanner/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../services/api/errors';
import { request } from '../services/api/request';
import { shareText } from '../services/device/shareDialog';
import type { LoadState } from '../types/loading';
import { listableOf } from '../utils/listEntries';
import { useIsOnline, useShopper } from './appServices';
import { useListActions } from './listActions';
import { loadStateOf } from './loadState';
import { useToast } from './toast';

/** Short, because the shopper is waiting for the dialog and the text alone will do. */
const LINK_TIMEOUT_MS = 4000;

interface Outgoing {
  text: string;
  /** The message once a link is made. By default, the link follows the text. */
  withLink?: (url: string) => string;
  subject: RequestOf<typeof api.createShare>['body'];
}

/** Opens the system's share dialog, or copies the message where there is none. */
export function useShareDialog(): (message: string) => Promise<void> {
  const { t } = useTranslation();
  const toast = useToast();
  return async (message) => {
    try {
      if ((await shareText(message)) === 'copied') toast({ text: t('share.copied') });
    } catch {
      toast({ text: t('common.failed') });
    }
  };
}

/** Shares the text with a link. When no link can be made, it shares the text alone and says so. */
export function useShare(onDone?: () => void): { share: (outgoing: Outgoing) => void; isSharing: boolean } {
  const { t } = useTranslation();
  const { call } = useShopper();
  const isOnline = useIsOnline();
  const toast = useToast();
  const openDialog = useShareDialog();

  const { mutate, isPending } = useMutation({
    async mutationFn({ text, subject, withLink = (url) => `${text}\n${url}` }: Outgoing) {
      const link =
        isOnline &&
        (await call(api.createShare, { body: subject }, { timeoutMs: LINK_TIMEOUT_MS }).catch(() => null));
      if (!link) toast({ text: t('share.noLink'), isWarning: true });
      // Not awaited: iOS may never say that its dialog has closed.
      void openDialog(link ? withLink(link.url) : text).then(onDone);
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
  const { sheets } = useShopper();
  const { addAll } = useListActions();

  const { mutate, isPending } = useMutation({
    async mutationFn({ list, items }: Saving) {
      await sheets.mergeSummaries(
        items.flatMap(({ product }) => (product ? productSummary.parse(product) : [])),
      );
      await addAll(
        list,
        items.map((item) => ({ ...listableOf(item), quantity: item.quantity })),
      );
    },
    onSuccess: onSaved,
  });
  return { save: mutate, isSaving: isPending };
}
