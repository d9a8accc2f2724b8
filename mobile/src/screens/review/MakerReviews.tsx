import { zodResolver } from '@hookform/resolvers/zod';
import { changedCells, printedBarcode, type ReviewItemOf } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { FactLine } from '../../components/FactLine';
import { Note } from '../../components/Note';
import { SwitchCard } from '../../components/SwitchCard';
import { applicationForm, toApplicationInput } from '../../hooks/application';
import { useDecision } from '../../hooks/review';
import { joinDetails, makerOf } from '../../utils/productText';
import { ApplicationFields } from '../maker/ApplicationFields';
import { cellLabel, cellValue } from '../maker/cellLabel';
import { DecisionPage } from './DecisionPage';

export function ApplicationReview({ item }: { item: ReviewItemOf<'application'> }): ReactElement {
  const { t } = useTranslation();
  const { email, fields, rules, sameName } = item;
  const decision = useDecision(item.id);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(applicationForm),
    defaultValues: toApplicationInput(email, fields),
  });

  return (
    <DecisionPage
      item={item}
      decision={decision}
      onApprove={handleSubmit((application) => decision.mutate({ application }))}
    >
      <FactLine name={t('review.confirmedEmail')} value={email} />
      {sameName && (
        <Note
          icon="alert-circle-outline"
          text={joinDetails(
            t('review.joins', { name: sameName.name }),
            t('review.products', { count: sameName.productCount }),
            sameName.storeUrl,
            ...sameName.emails,
          )}
        />
      )}
      {rules.length > 0 && (
        <Card title={t('review.inCatalogue')}>
          {rules.map(({ value, productCount, heldBy }, index) => (
            <FactLine
              key={index}
              name={value}
              value={joinDetails(
                t('review.products', { count: productCount }),
                heldBy.length > 0 && t('review.heldBy', { makers: heldBy.join(', ') }),
              )}
            />
          ))}
        </Card>
      )}
      <ApplicationFields control={control} />
    </DecisionPage>
  );
}

export function ClaimReview({ item }: { item: ReviewItemOf<'claim'> }): ReactElement {
  const { t } = useTranslation();
  const decision = useDecision(item.id);
  const [leaveOut, setLeaveOut] = useState<string[]>([]);

  return (
    <DecisionPage item={item} decision={decision} onApprove={() => decision.mutate({ claim: { leaveOut } })}>
      <FactLine name={t('review.confirmedEmail')} value={item.email} />
      {item.rows.map(({ barcode, cells, catalogued }) => (
        <SwitchCard
          key={barcode}
          label={joinDetails(cells.name, printedBarcode(barcode))}
          hint={
            catalogued
              ? joinDetails(t('review.inCatalogue'), catalogued.name, makerOf(catalogued))
              : t('review.notInCatalogue')
          }
          isOn={!leaveOut.includes(barcode)}
          onChange={(isOn) =>
            setLeaveOut(isOn ? leaveOut.filter((other) => other !== barcode) : [...leaveOut, barcode])
          }
        >
          {changedCells(catalogued?.cells ?? {}, cells).map(({ field, before, after }) => (
            <FactLine
              key={field}
              name={cellLabel(field, t)}
              value={(before ? [before, after || '–'] : [after])
                .map((value) => cellValue(field, value, t))
                .join(' → ')}
            />
          ))}
        </SwitchCard>
      ))}
    </DecisionPage>
  );
}
