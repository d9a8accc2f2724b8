import { zodResolver } from '@hookform/resolvers/zod';
import { type Catalogued, type Cells, type ReviewItemOf, submissionFields } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { GroupHeading } from '../../components/GroupHeading';
import { SwitchCard } from '../../components/SwitchCard';
import { Thumbnail } from '../../components/Thumbnail';
import { Txt } from '../../components/Txt';
import { refusedFields } from '../../hooks/failures';
import { photoUriOf } from '../../hooks/productLine';
import { useDecision } from '../../hooks/review';
import { joinDetails, makerOf } from '../../utils/productText';
import { CellFields } from '../maker/CellFields';
import { SubmissionFields } from '../product/SubmissionFields';
import { DecisionPage } from './DecisionPage';

function InCatalogue({ product }: { product: Catalogued }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('review.inCatalogue')}>
      {product?.photoUrl && <Thumbnail photoUri={photoUriOf(product)} kind={product.kind} size={120} />}
      <Txt tone="muted">
        {product ? joinDetails(product.name, makerOf(product), product.format) : t('review.notInCatalogue')}
      </Txt>
    </Card>
  );
}

export function ProductReview({ item }: { item: ReviewItemOf<'product'> }): ReactElement {
  const decision = useDecision(item.id);
  const { t } = useTranslation();
  const [photo, setPhoto] = useState<'none'>();
  const form = useForm({ resolver: zodResolver(submissionFields), defaultValues: item.fields });
  return (
    <DecisionPage
      item={item}
      decision={decision}
      onApprove={form.handleSubmit((product) => decision.mutate({ product: { ...product, photo } }))}
    >
      {item.photoUrl && (
        <SwitchCard
          label={t('review.photo')}
          hint={t('review.photoHint')}
          isOn={!photo}
          onChange={(isOn) => setPhoto(isOn ? undefined : 'none')}
        />
      )}
      <SubmissionFields form={form} />
      <InCatalogue product={item.catalogued} />
    </DecisionPage>
  );
}

export function PhotoReview({ item }: { item: ReviewItemOf<'photo'> }): ReactElement {
  const decision = useDecision(item.id);
  return (
    <DecisionPage item={item} decision={decision} onApprove={() => decision.mutate({})}>
      <InCatalogue product={item.catalogued} />
    </DecisionPage>
  );
}

export function ReportReview({ item }: { item: ReviewItemOf<'report'> }): ReactElement {
  const { t } = useTranslation();
  const decision = useDecision(item.id);
  const [report, setReport] = useState<Cells>();
  return (
    <DecisionPage item={item} decision={decision} onApprove={() => decision.mutate({ report })}>
      <Card title={t('contribute.whatIsWrong')}>
        <Txt selectable>{item.text}</Txt>
      </Card>
      <InCatalogue product={item.catalogued} />
      {item.catalogued && (
        <>
          <GroupHeading title={t('review.correct')} />
          <CellFields
            cells={{ ...item.catalogued.cells, ...report }}
            refused={refusedFields(decision.error)}
            onChange={(changed) => setReport({ ...report, ...changed })}
          />
        </>
      )}
    </DecisionPage>
  );
}
