import { isRecallActive, lotsOf, type Recall } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { describeLots } from '../../utils/lots';
import { unbroken } from '../../utils/productText';

interface Props {
  recall: Recall;
  /** The product that the shopper came from. */
  barcode?: string;
}

export function RecallFacts({ recall, barcode }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { title, startDate, endDate, compensation, contact } = recall;

  return (
    <>
      <View style={styles.heading}>
        {isRecallActive(endDate, new Date()) ? (
          <Tag text={t('recall.banner')} tone="danger" icon="warning" />
        ) : (
          <Tag text={t('recall.ended')} tone="muted" icon="time-outline" />
        )}
        {title !== '' && <Txt variant="heading">{title}</Txt>}
      </View>
      <Facts title={t('recall.risk')} lines={[recall.risk]} />
      <Facts title={t('recall.reason')} lines={[recall.reason]} />
      <Facts
        title={t('recall.lots')}
        lines={describeLots(lotsOf(recall, barcode), t, formats).map(unbroken)}
        variant="code"
      />
      <Facts
        title={t('recall.whatToDo')}
        lines={[
          ...recall.advice,
          recall.healthAdvice,
          compensation && t('recall.compensation', { text: compensation }),
          contact && t('recall.contact', { text: contact }),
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
  lines: (string | null)[];
  variant?: 'code';
}

function Facts({ title, lines, variant }: FactsProps): ReactElement | null {
  const given = lines.filter(Boolean);
  if (given.length === 0) return null;
  return (
    <Card title={title}>
      {given.map((line, index) => (
        <Txt key={index} variant={variant} selectable>
          {line}
        </Txt>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'flex-start', gap: 10 } });
