import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../i18n/formats';
import { RADIUS, SPACE, type Theme, useStyles } from '../theme';
import type { RecallMark, RecallWarning } from '../types/recall';
import { describeLots } from '../utils/lots';
import { unbroken } from '../utils/productText';
import { isRedMark, markOf } from '../utils/recallMarks';
import { bannerTexts, translateAdvice } from '../utils/recallTexts';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const LOTS_SHOWN = 3;
/** Some notices put a whole paragraph in a lot, or list every shop. The recall's own screen has all of it. */
const LONGEST_LINE = 140;

interface Line {
  text: string;
  kind: 'title' | 'body' | 'remark' | 'code';
}

const linesOf = (kind: Line['kind'], ...texts: (string | false | null | undefined)[]): Line[] =>
  texts.flatMap((text) => (text ? { kind, text } : []));

interface Props {
  warning: RecallWarning;
  /** Read from the pack's code. */
  packLot?: string;
  /** For a barcode whose sheet cannot say which product is meant. */
  showsTitle?: boolean;
  showsAllLots?: boolean;
  onPress: () => void;
}

export function RecallBanner({ warning, packLot, showsTitle, showsAllLots, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { recall, match } = warning;
  const { headline, remarks, verdict, isLotNamed } = bannerTexts(warning, packLot, t, formats);
  const lots = isLotNamed ? [] : describeLots(recall.lots, t, formats);
  // Hiding a single lot would take as much room as showing it.
  const shownLots =
    !showsAllLots && lots.length > LOTS_SHOWN + 1
      ? [...lots.slice(0, LOTS_SHOWN), t('recall.moreLots', { count: lots.length - LOTS_SHOWN })]
      : lots;
  const lines = [
    ...linesOf('title', (match !== 'barcode' || showsTitle) && recall.title),
    ...linesOf('body', recall.risk || recall.reason, isLotNamed && translateAdvice(recall.advice, t)[0]),
    ...linesOf('code', ...shownLots),
    ...linesOf(isLotNamed ? 'code' : 'body', verdict),
    ...linesOf('remark', ...remarks),
  ];
  return (
    <Banner
      mark={markOf(warning)}
      headline={headline}
      lines={lines}
      cutsLongLines={!showsAllLots}
      icon="chevron-forward"
      onPress={onPress}
    />
  );
}

/** For when the phone knows only that the barcode is recalled. */
export function AwaitedRecallBanner({
  mark,
  onRetry,
}: {
  mark: RecallMark | null;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const headline = t(mark === 'weighed' ? 'recall.mayBe' : 'recall.recalled');
  return (
    <Banner
      mark={mark}
      headline={headline}
      lines={linesOf('body', t('recall.offlineDetail'))}
      icon="refresh"
      onPress={onRetry}
    />
  );
}

interface BannerProps {
  mark: RecallMark | null;
  headline: string;
  lines: Line[];
  cutsLongLines?: boolean;
  icon: IconName;
  onPress: () => void;
}

const VARIANTS = { title: undefined, body: undefined, remark: 'detail', code: 'code' } as const;

function Banner({ mark, headline, lines, cutsLongLines, icon, onPress }: BannerProps): ReactElement {
  const styles = useStyles(makeStyles);
  const tone = isRedMark(mark) ? 'onRecall' : 'onFill';
  return (
    <Touchable
      label={[headline, ...lines.map(({ text }) => text.replace(/\.$/, ''))].join('. ')}
      onPress={onPress}
      style={[styles.banner, !isRedMark(mark) && styles.amber]}
    >
      <Icon name="warning" size={24} tone={tone} />
      <View style={styles.texts}>
        <Txt variant="label" tone={tone}>
          {headline}
        </Txt>
        {lines.map(({ text, kind }) => (
          <Txt
            key={kind + text}
            variant={VARIANTS[kind]}
            tone={tone}
            style={kind === 'title' && styles.title}
            numberOfLines={VARIANTS[kind] && cutsLongLines && text.length > LONGEST_LINE ? 4 : undefined}
          >
            {kind === 'code' ? unbroken(text) : text}
          </Txt>
        ))}
      </View>
      <Icon name={icon} size={20} tone={tone} />
    </Touchable>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    banner: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      padding: SPACE.inCard,
      borderRadius: RADIUS.card,
      backgroundColor: colors.recall,
    },
    amber: { backgroundColor: colors.highlight },
    title: { fontWeight: '700' },
    texts: { flex: 1, gap: 3 },
  });
}
