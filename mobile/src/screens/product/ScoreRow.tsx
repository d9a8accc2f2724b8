import { useNavigation } from '@react-navigation/native';
import { overallStars, type Product } from '@scanner/domain';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GradeRing } from '../../components/GradeRing';
import { Stars } from '../../components/Stars';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useOwnRating } from '../../hooks/ratings';
import { useFormats } from '../../i18n/formats';
import { type Theme, useStyles } from '../../theme';
import { novaGroup } from '../../utils/productText';
import { CriteriaDrawer } from './CriteriaDrawer';

interface Props {
  product: Product;
}

export function ScoreRow({ product }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={[styles.row, product.kind === 'beauty' && styles.slim]}>
      {product.kind === 'food' && <Grade product={product} />}
      <CommunityScore product={product} />
    </View>
  );
}

function Grade({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { nutriScore, nutriScoreApplies } = product;
  const absence = t(nutriScoreApplies ? 'sheet.notProvided' : 'sheet.notApplicable');
  const group = novaGroup(product);
  const detail = nutriScore ? group && t('sheet.nova', { group }) : absence;

  return (
    <View
      accessible
      role="img"
      aria-label={t('sheet.nutriScoreIs', { grade: nutriScore ?? absence })}
      style={styles.score}
    >
      <GradeRing mark={nutriScore ?? '–'} size={44} />
      <View style={styles.texts}>
        <Txt variant="label">{t('sheet.nutriScore')}</Txt>
        {detail && (
          <Txt variant="detail" tone="muted">
            {detail}
          </Txt>
        )}
      </View>
    </View>
  );
}

/** With a score it opens each criterion's average; without one it asks for a vote. */
function CommunityScore({ product }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const formats = useFormats();
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);
  const { barcode, scoreAvg, voteCount } = product;
  const own = useOwnRating(barcode);
  const verdict =
    scoreAvg === null ? t('sheet.notEnoughVotes') : t('sheet.outOfFive', { score: formats.score(scoreAvg) });
  const votes = t('sheet.votes', { count: voteCount });
  const ownLine = own
    ? t('sheet.yourRating', { score: formats.score(overallStars(own)) })
    : t('sheet.beFirst');

  function rate(): void {
    setOpen(false);
    navigation.navigate('Rate', { barcode });
  }

  return (
    <>
      <Touchable
        label={`${verdict}, ${votes}. ${ownLine}`}
        onPress={scoreAvg === null ? rate : () => setOpen(true)}
        style={styles.score}
      >
        {scoreAvg !== null && <Txt variant="title">{formats.score(scoreAvg)}</Txt>}
        <View style={[styles.texts, product.kind === 'beauty' && styles.inOneLine]}>
          {scoreAvg === null ? <Txt variant="detail">{verdict}</Txt> : <Stars score={scoreAvg} />}
          {voteCount > 0 && (
            <Txt variant="detail" tone="muted">
              {votes}
            </Txt>
          )}
          {(own || scoreAvg === null) && (
            <Txt variant="detail" tone="good">
              {ownLine}
            </Txt>
          )}
        </View>
      </Touchable>
      {isOpen && <CriteriaDrawer product={product} onRate={rate} onClose={() => setOpen(false)} />}
    </>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      gap: 10,
      paddingTop: 12,
      borderTopWidth: 1,
      borderColor: colors.hairline,
    },
    slim: { paddingTop: 2, marginBottom: -8 },
    score: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
    texts: { flexShrink: 1 },
    inOneLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  });
}
