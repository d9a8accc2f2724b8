import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { LIMITS, printedBarcode } from '@scanner/domain';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { notifications } from '../services/push/notifications';
import type { Change, RefusedChange } from '../types/change';
import type { RecallNotification } from '../types/feedback';
import type { Routes } from '../types/routes';
import { joinDetails } from '../utils/productText';
import { inBackground } from '../utils/tasks';
import { useAppServices, useShopper } from './appServices';
import { useRows } from './rows';
import { useToast } from './toast';

function subjectOf(change: Change, t: TFunction): string {
  if (change.kind === 'list.add') return change.text ?? printedBarcode(change.key);
  if (change.kind === 'list.put') return change.entry.text ?? printedBarcode(change.entry.key);
  if (change.kind === 'product.submit') return change.name;
  if (change.kind === 'photo.submit') return t('contribute.aPhoto');
  if (change.kind === 'report.submit') return change.text;
  return t(change.kind === 'message.send' ? 'problem.aMessage' : 'problem.aChange');
}

function reasonOf(error: string, t: TFunction): string {
  if (error === 'list_full') return t('lists.full', { max: LIMITS.listItems });
  if (error === 'photo_exists') return t('contribute.photoExists');
  if (error === 'photo_invalid') return t('unknown.photoFailed');
  // The server no longer sends `product_pending`, but a phone can hold a stored refusal with it.
  return t(
    ['product_known', 'product_pending'].includes(error) ? 'problem.productExists' : 'problem.turnedDown',
  );
}

const describeRefusal = ({ change, error }: RefusedChange, t: TFunction): string =>
  `${t('problem.refused', { what: subjectOf(change, t) })}. ${reasonOf(error, t)}`;

/** Shows background problems and recall notifications as toasts. `navigation` is null until it is ready. */
export function useProblemToasts(navigation: NavigationContainerRef<Routes> | null): void {
  const { t } = useTranslation();
  const { problems, shopper } = useAppServices();
  const toast = useToast();

  useEffect(() => {
    if (!navigation) return;
    const open = ({ recallId, barcode }: Pick<RecallNotification, 'recallId' | 'barcode'>): void =>
      navigation.navigate('Recall', { id: recallId, barcode });

    const stops = [
      problems.listen((problem) => {
        const text = problem.kind === 'refused' ? describeRefusal(problem, t) : t(`problem.${problem.kind}`);
        toast({ text, isWarning: true });
      }),
      notifications.onBanner((banner) => {
        // That product's sheet has a banner of its own, which this one would cover.
        const route = navigation.getCurrentRoute();
        if (route?.name === 'Product' && (route.params as Routes['Product']).barcode === banner.barcode)
          return;
        const count = [...shopper.getState().alerts.current().values()].filter(({ read }) => !read).length;
        const onPress = (): void =>
          count > 1 ? navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Inbox' })) : open(banner);
        toast({
          text: joinDetails(banner.title, count > 1 && t('tabs.unread', { count })),
          isWarning: true,
          topic: 'recalls',
          action: { label: t('recall.view'), onPress },
        });
      }),
      notifications.onOpen(open),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation, problems, shopper, t, toast]);
}

/** The changes that the server rejected permanently. Each stays until the shopper dismisses it. */
export function useRefusals(): { key: string; text: string; dismiss: () => void }[] {
  const { t } = useTranslation();
  const { refused } = useShopper().outbox;
  // A message is shown in its conversation, where dismissing cannot lose its text.
  return [...(useRows(refused) ?? [])]
    .filter(([, { change }]) => change.kind !== 'message.send')
    .map(([key, refusal]) => ({
      key,
      text: describeRefusal(refusal, t),
      dismiss: () => inBackground(refused.write([[key, undefined]])),
    }));
}
