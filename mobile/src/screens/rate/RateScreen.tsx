import { useNavigation } from '@react-navigation/native';
import { type Criteria, type Criterion, type Product } from '@scanner/domain';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { LoadStateView } from '../../components/LoadStateView';
import { Page } from '../../components/Page';
import { TitleBar } from '../../components/TitleBar';
import { Txt } from '../../components/Txt';
import { useOwnRating, useRatingActions } from '../../hooks/ratings';
import { useSheet } from '../../hooks/sheet';
import { useToast } from '../../hooks/toast';
import type { ScreenProps } from '../../types/routes';
import { inBackground } from '../../utils/tasks';
import { CRITERIA_BY_KIND } from './criteriaByKind';
import { StarPicker } from './StarPicker';

export function RateScreen({ route: { params } }: ScreenProps<'Rate'>): ReactElement {
  const { t } = useTranslation();
  const { sheet, waiting } = useSheet(params.barcode);
  const saved = useOwnRating(params.barcode);
  if (sheet?.product && saved !== undefined) return <RatingForm product={sheet.product} saved={saved} />;

  return (
    <Page header={<TitleBar hasBack title={t('rate.title')} />}>
      {sheet?.product === null ? (
        <EmptyState icon="help" title={t('unknown.title')} />
      ) : (
        <LoadStateView {...waiting} />
      )}
    </Page>
  );
}

function RatingForm({ product, saved }: { product: Product; saved: Criteria | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ratings = useRatingActions();
  const toast = useToast();
  const [criteria, setCriteria] = useState(saved ?? {});
  const [stage, setStage] = useState<'editing' | 'saving' | 'done'>('editing');
  const isLeaving = stage !== 'editing';

  const isChanged = CRITERIA_BY_KIND[product.kind].some(
    (criterion) => criteria[criterion] !== saved?.[criterion],
  );

  function choose(criterion: Criterion, stars: number | undefined): void {
    setCriteria(({ [criterion]: _replaced, ...others }) =>
      stars ? { ...others, [criterion]: stars } : others,
    );
  }

  async function finish(change: Promise<void>, text: string): Promise<void> {
    setStage('saving');
    await change.catch((error: unknown) => {
      setStage('editing');
      throw error;
    });
    toast({ text });
    setStage('done');
  }

  // In an effect, so that `DiscardGuard` has re-rendered and does not block leaving.
  useEffect(() => {
    if (stage === 'done') navigation.goBack();
  }, [stage, navigation]);

  const buttons = (
    <ButtonRow>
      {saved && (
        <Button
          label={t('rate.delete')}
          variant="outline"
          disabled={isLeaving}
          onPress={() => inBackground(finish(ratings.withdraw(product.barcode), t('rate.deleted')))}
        />
      )}
      <Button
        label={t('common.save')}
        disabled={isLeaving || Object.keys(criteria).length === 0}
        onPress={() => inBackground(finish(ratings.save(product.barcode, criteria), t('rate.saved')))}
      />
    </ButtonRow>
  );
  return (
    <Page header={<TitleBar hasBack title={t('rate.title')} subtitle={product.name} />} footer={buttons}>
      <Txt tone="muted">{t('rate.hint')}</Txt>
      {CRITERIA_BY_KIND[product.kind].map((criterion) => (
        <StarPicker
          key={criterion}
          criterion={t(`rate.${criterion}`)}
          stars={criteria[criterion]}
          onChange={(stars) => choose(criterion, stars)}
        />
      ))}
      <DiscardGuard hasDraft={isChanged && !isLeaving} />
    </Page>
  );
}
