import { readStoreUrl } from '@scanner/domain';
import { useTranslation } from 'react-i18next';

import { openInBrowser } from '../services/device/browser';
import { useIsOnline } from './appServices';
import { useCopy, useToast } from './toast';

/** Opens a page in the system's browser. With no signal it says so, and offers to copy the link. */
export function useOpenPage(offlineText: string): (url: string) => void {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const toast = useToast();
  const copy = useCopy();

  return (url) => {
    const offerCopy = (text: string): void =>
      toast({ text, action: { label: t('store.copyLink'), onPress: () => copy(url) } });
    if (isOnline) openInBrowser(url).catch(() => offerCopy(t('common.failed')));
    else offerCopy(offlineText);
  };
}

export function useOpenStore(): (url: string) => void {
  const { t } = useTranslation();
  const openPage = useOpenPage(t('store.offline'));
  return (url) => {
    const link = readStoreUrl(url);
    if (link.ok) openPage(link.url);
  };
}
