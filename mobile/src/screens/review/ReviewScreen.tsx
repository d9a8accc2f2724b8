import { useNavigation } from '@react-navigation/native';
import { printedBarcode, type ReviewKind, reviewKind } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { LoadStateView } from '../../components/LoadStateView';
import { MenuRow } from '../../components/MenuRow';
import { Page } from '../../components/Page';
import { RowList } from '../../components/RowList';
import { TitleBar } from '../../components/TitleBar';
import { isSignedOut, useOperatorSession, useReviewQueue } from '../../hooks/review';
import { useFormats } from '../../i18n/formats';
import { joinDetails } from '../../utils/productText';
import { OperatorSignIn } from './OperatorSignIn';

const FILTERS = ['all', ...reviewKind.options] as const;

const ICONS: Record<ReviewKind, IconName> = {
  product: 'barcode-outline',
  photo: 'camera-outline',
  report: 'flag-outline',
  application: 'storefront-outline',
  claim: 'document-text-outline',
};

export function ReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { signOut } = useOperatorSession();
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('all');
  const { items, waiting, error, loadMore } = useReviewQueue(filter === 'all' ? undefined : filter);
  if (isSignedOut(error)) return <OperatorSignIn />;

  const header = (
    <>
      <TitleBar hasBack title={t('review.title')}>
        <IconButton label={t('maker.signOut')} icon="log-out-outline" onPress={signOut} />
      </TitleBar>
      <Choices
        kind="pills"
        label={t('review.title')}
        values={FILTERS}
        selected={filter}
        nameOf={(value) => t(`review.${value}`)}
        onSelect={setFilter}
      />
    </>
  );
  return (
    <Page fixed header={header}>
      <RowList
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, kind, title, barcode, submittedAt } }) => (
          <MenuRow
            icon={ICONS[kind]}
            label={title}
            detail={joinDetails(
              t(`review.${kind}`),
              barcode && printedBarcode(barcode),
              formats.date(submittedAt),
            )}
            onPress={() => navigation.navigate('ReviewItem', { id })}
          />
        )}
        onEndReached={loadMore}
        ListEmptyComponent={waiting ? null : <EmptyState icon="checkmark" title={t('review.empty')} />}
        ListFooterComponent={waiting && <LoadStateView {...waiting} />}
      />
    </Page>
  );
}
