import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { loadStateOf } from '../../hooks/loadState';
import { isGone, isSignedOut, useReviewItem } from '../../hooks/review';
import type { ScreenProps } from '../../types/routes';
import { ApplicationReview, ClaimReview } from './MakerReviews';
import { OperatorSignIn } from './OperatorSignIn';
import { PhotoReview, ProductReview, ReportReview } from './ShopperReviews';

export function ReviewItemScreen({ route }: ScreenProps<'ReviewItem'>): ReactElement {
  const { t } = useTranslation();
  const query = useReviewItem(route.params.id);
  const { data: item, error } = query;
  if (isSignedOut(error)) return <OperatorSignIn />;

  switch (item?.kind) {
    case 'product':
      return <ProductReview item={item} />;
    case 'photo':
      return <PhotoReview item={item} />;
    case 'report':
      return <ReportReview item={item} />;
    case 'application':
      return <ApplicationReview item={item} />;
    case 'claim':
      return <ClaimReview item={item} />;
    case undefined:
      return (
        <Page header={<TitleBar hasBack title={t('review.title')} />}>
          {isGone(error) ? (
            <EmptyState icon="checkmark" title={t('review.gone')} />
          ) : (
            <LoadStateView {...loadStateOf(query)} />
          )}
        </Page>
      );
  }
}
