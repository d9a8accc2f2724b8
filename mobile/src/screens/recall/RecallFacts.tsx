import { lotsOf, type RecallPhase } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import type { KnownRecall } from '../../types/recall';
import { translateAdvice } from '../../utils/recallTexts';
import { LotCheck } from './LotCheck';

interface Props {
  recall: KnownRecall;
  phase: RecallPhase;
  /** The product that the shopper came from. */
  barcode?: string;
}

export function RecallFacts({ recall, phase, barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { title, startDate, endDate, compensation, contact, soldFrom, soldUntil } = recall;
  const lots = lotsOf(recall, barcode);

  return (
    <>
      <View style={styles.heading}>
        {phase === 'active' ? (
          <Tag text={t(lots.length > 0 ? 'recall.banner' : 'recall.recalled')} tone="danger" icon="warning" />
        ) : (
          <Tag text={t('recall.ended')} tone={phase === 'ended' ? 'caution' : 'muted'} icon="time-outline" />
        )}
        {title !== '' && <Txt variant="heading">{title}</Txt>}
        {phase === 'ended' && endDate && (
          <Txt tone="caution">{t('recall.endedOn', { date: formats.day(endDate) })}</Txt>
        )}
      </View>
      <Facts title={t('recall.risk')} lines={[recall.risk]} />
      <Facts title={t('recall.reason')} lines={[recall.reason]} />
      <LotCheck lots={lots} barcode={barcode} />
      <Facts
        title={t('recall.whatToDo')}
        lines={[
          ...translateAdvice(recall.advice, t),
          recall.healthAdvice,
          compensation && t('recall.compensation', { text: compensation }),
          contact && t('recall.contact', { text: contact }),
        ]}
      />
      <Facts
        title={t('recall.sold')}
        lines={[
          recall.shops,
          recall.places,
          soldFrom && t('recall.soldFrom', { date: formats.day(soldFrom) }),
          soldUntil && t('recall.soldUntil', { date: formats.day(soldUntil) }),
        ]}
      />
      <Facts
        title={t('recall.dates')}
        lines={[
          t('recall.published', { date: formats.day(startDate) }),
          endDate ? t('recall.until', { date: formats.day(endDate) }) : t('recall.noEnd'),
        ]}
      />
    </>
  );
}

interface FactsProps {
  title: string;
  lines: (string | null | undefined)[];
}

function Facts({ title, lines }: FactsProps): ReactElement | null {
  const given = lines.filter(Boolean);
  if (given.length === 0) return null;
  return (
    <Card title={title}>
      {given.map((line, index) => (
        <Txt key={index} selectable>
          {line}
        </Txt>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start', gap: 10 } });
