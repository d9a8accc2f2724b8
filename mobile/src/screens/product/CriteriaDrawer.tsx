import { MAX_STARS, type Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Drawer } from '../../components/Drawer';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { CRITERIA_BY_KIND } from '../rate/criteriaByKind';
import { Meter } from './Meter';

interface Props {
  product: Product;
  onRate: () => void;
  onClose: () => void;
}

export function CriteriaDrawer({ product: { kind, criterionScores }, onRate, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const scores = CRITERIA_BY_KIND[kind].flatMap((criterion) => {
    const score = criterionScores?.[criterion];
    return score ? { criterion, ...score } : [];
  });

  return (
    <Drawer title={t('sheet.community')} onClose={onClose}>
      <Card>
        {scores.map(({ criterion, average, voteCount }) => (
          <Meter key={criterion} name={t(`rate.${criterion}`)} share={average / MAX_STARS} tone="highlight">
            <Txt variant="label" style={styles.average}>
              {formats.score(average)}
            </Txt>
            <Txt variant="detail" tone="muted" style={styles.votes}>
              {t('sheet.votes', { count: voteCount })}
            </Txt>
          </Meter>
        ))}
        <Txt variant="detail" tone="muted">
          {t('sheet.criteriaHint')}
        </Txt>
      </Card>
      <Button label={t('sheet.rateIt')} icon="star-outline" onPress={onRate} />
    </Drawer>
  );
}

const styles = StyleSheet.create({ average: { minWidth: 26 }, votes: { minWidth: 64 } });
