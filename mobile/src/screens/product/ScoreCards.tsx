import { useNavigation } from '@react-navigation/native';
import { overallStars, type Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../components/Card';
import { GradeRing } from '../../components/GradeRing';
import { Icon } from '../../components/Icon';
import { Stars } from '../../components/Stars';
import { Txt } from '../../components/Txt';
import { useOwnRating } from '../../hooks/ratings';
import { useFormats } from '../../i18n/formats';
import { SPACE } from '../../theme';

const NOVA_GROUPS = [1, 2, 3, 4] as const;
const NARROWEST_CARD = 126;

interface Props {
  product: Product;
}

export function ScoreCards({ product }: Props): ReactElement {
  const cell = [styles.cell, { flexBasis: NARROWEST_CARD * useWindowDimensions().fontScale }];
  return (
    <View style={styles.pair}>
      {product.kind === 'food' && (
        <View style={cell}>
          <NutriScoreCard product={product} />
        </View>
      )}
      <View style={cell}>
        <CommunityCard product={product} />
      </View>
    </View>
  );
}

function NutriScoreCard({ product: { nutriScore, nutriScoreApplies, nova } }: Props): ReactElement {
  const { t } = useTranslation();
  const absence = t(nutriScoreApplies ? 'sheet.notProvided' : 'sheet.notApplicable');
  const grade = nutriScore ?? absence;
  const group = NOVA_GROUPS.find((known) => known === nova);

  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={t('sheet.nutriScoreIs', { grade })} style={styles.stack}>
        <GradeRing mark={nutriScore ?? '–'} size={64} />
        <Txt variant="label" centered>
          {t('sheet.nutriScore')}
        </Txt>
        {!nutriScore && (
          <Txt tone="muted" centered>
            {absence}
          </Txt>
        )}
      </View>
      {group && (
        <Txt variant="detail" tone="muted" centered>
          {`${t('sheet.nova', { group })}\n${t(`sheet.nova${group}`)}`}
        </Txt>
      )}
    </Card>
  );
}

function CommunityCard({ product: { barcode, kind, scoreAvg, voteCount } }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const isAlone = kind === 'beauty';
  const own = useOwnRating(barcode);
  const verdict =
    scoreAvg === null ? t('sheet.notEnoughVotes') : t('sheet.outOfFive', { score: formats.score(scoreAvg) });
  const votes = t('sheet.votes', { count: voteCount });
  const ownLine = own
    ? t('sheet.yourRating', { score: formats.score(overallStars(own)) })
    : t('sheet.beFirst');

  return (
    <Card
      action={{
        label: `${verdict}, ${votes}. ${ownLine}`,
        onPress: () => navigation.navigate('Rate', { barcode }),
      }}
      style={isAlone ? styles.wideCard : styles.card}
    >
      <View style={styles.score}>
        {scoreAvg === null ? (
          <Icon name="people-outline" size={36} tone="muted" />
        ) : (
          <>
            <Txt variant="figure">{formats.score(scoreAvg)}</Txt>
            <Stars score={scoreAvg} />
          </>
        )}
      </View>
      <View style={styles.texts}>
        <Txt variant="label" centered={!isAlone} style={styles.title}>
          {scoreAvg === null ? verdict : t('sheet.community')}
        </Txt>
        <Txt variant="detail" tone="muted" centered={!isAlone}>
          {votes}
        </Txt>
        <Txt variant="detail" tone="good" centered={!isAlone}>
          {ownLine}
        </Txt>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.cards },
  cell: { flexGrow: 1, flexShrink: 1 },
  card: { flexGrow: 1, alignItems: 'center', gap: 4, paddingHorizontal: 10 },
  wideCard: { flexDirection: 'row', alignItems: 'center', gap: 18, paddingVertical: 12 },
  texts: { flexShrink: 1 },
  title: { marginBottom: 4 },
  stack: { alignItems: 'center', gap: 4 },
  score: { minHeight: 64, alignItems: 'center', justifyContent: 'center' },
});
