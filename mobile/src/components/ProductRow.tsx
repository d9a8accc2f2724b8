import type { TFunction } from 'i18next';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Theme, useStyles } from '../theme';
import type { AvoidVerdict } from '../types/avoid';
import type { ProductLine } from '../types/sheet';
import { isCertain, matchTag } from '../utils/avoidText';
import { unbroken } from '../utils/productText';
import { GradeRing } from './GradeRing';
import { RecallTag } from './RecallTag';
import { Tag, type TagProps } from './Tag';
import { Thumbnail } from './Thumbnail';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface Props {
  line: ProductLine;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Replaces the name that a screen reader gives the row. */
  label?: string;
  /** A tag under the text, such as "New". */
  flag?: string;
  quantity?: number;
  struck?: boolean;
  /** Drawn at the end of the row, as part of its own target. */
  mark?: ReactNode;
  /** Controls of their own, on the thumb's side. */
  children?: ReactNode;
}

const MAX_AVOID_TAGS = 3;

function avoidTags(verdict: AvoidVerdict | null, t: TFunction): TagProps[] {
  if (!verdict) return [];
  const { matches, missing } = verdict;
  if (matches.length === 0) return missing ? [{ text: t(`avoidMissing.${missing}Tag`), tone: 'muted' }] : [];
  const tags = matches.slice(0, MAX_AVOID_TAGS).map((match): TagProps => ({
    text: matchTag(match, t),
    tone: isCertain(match) ? 'danger' : 'caution',
    icon: 'hand-left',
  }));
  const more = matches.length - tags.length;
  return more > 0 ? [...tags, { text: `+${more}`, tone: 'muted' }] : tags;
}

/** A product in any list of the app. */
export function ProductRow({
  line,
  label,
  flag,
  quantity = 1,
  struck,
  mark,
  children,
  ...press
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const { name, detail, grade, recallMark } = line;
  const avoided = avoidTags(line.avoid, t);
  const spoken = [
    flag,
    name,
    recallMark && t(`recall.marks.${recallMark}`),
    ...avoided.map(({ text }) => text),
    detail,
    grade && t('sheet.nutriScoreIs', { grade }),
    quantity > 1 && t('lists.quantityIs', { quantity }),
  ];

  return (
    <View style={styles.row}>
      <Touchable
        {...press}
        role={press.onPress ? 'button' : 'group'}
        label={label ?? spoken.filter(Boolean).join(', ')}
        style={[styles.main, Boolean(children) && styles.besideControls]}
      >
        <View style={struck && styles.faded}>
          <Thumbnail photoUri={line.photoUri} kind={line.kind} aisle={line.aisle} size={52} />
          {grade && (
            <View style={styles.grade}>
              <GradeRing mark={grade} size={26} />
            </View>
          )}
        </View>
        <View style={styles.texts}>
          <Txt variant="label" tone={struck ? 'muted' : 'text'} style={struck && styles.struck}>
            {name}
            {quantity > 1 && <Txt variant="label" tone="good">{`\u00a0×${quantity}`}</Txt>}
          </Txt>
          {detail !== '' && (
            <Txt variant="detail" tone="muted">
              {unbroken(detail)}
            </Txt>
          )}
          {(recallMark !== null || avoided.length > 0 || flag) && (
            <View style={styles.tags}>
              {recallMark && <RecallTag mark={recallMark} />}
              {avoided.map((tag, index) => (
                <Tag key={index} {...tag} />
              ))}
              {flag && <Tag text={flag} tone="good" />}
            </View>
          )}
        </View>
        {mark}
      </Touchable>
      {children}
    </View>
  );
}

function makeStyles({ colors, handedRow }: Theme) {
  return StyleSheet.create({
    row: {
      flexDirection: handedRow,
      borderRadius: RADIUS.row,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, padding: 10 },
    besideControls: handedRow === 'row' ? { paddingRight: 0 } : { paddingLeft: 4 },
    grade: {
      position: 'absolute',
      right: -8,
      bottom: -6,
      padding: 1,
      borderRadius: 14,
      backgroundColor: colors.card,
    },
    texts: { flex: 1, gap: 2 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
    faded: { opacity: 0.55 },
    struck: { textDecorationLine: 'line-through' },
  });
}
