import type { Recall } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../i18n/formats';
import { RADIUS, SPACE, type Theme, useStyles } from '../theme';
import { describeLots } from '../utils/lots';
import { unbroken } from '../utils/productText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

const LOTS_SHOWN = 3;
/** Some notices put a whole paragraph there. The recall's own screen has all of it. */
const LONGEST_LOT = 140;

interface Props {
  /** Null when the phone knows only that the barcode is recalled. */
  recall: Recall | null;
  /** For a barcode whose sheet cannot say which product is meant. */
  showsTitle?: boolean;
  showsAllLots?: boolean;
  onPress: () => void;
}

export function RecallBanner({ recall, showsTitle, showsAllLots, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const styles = useStyles(makeStyles);
  const danger = recall ? recall.risk || recall.reason : t('recall.offlineDetail');
  const title = showsTitle ? recall?.title : undefined;
  const lots = describeLots(recall?.lots ?? [], t, formats);
  // Hiding a single lot would take as much room as showing it.
  const shown =
    !showsAllLots && lots.length > LOTS_SHOWN + 1
      ? [...lots.slice(0, LOTS_SHOWN), t('recall.moreLots', { count: lots.length - LOTS_SHOWN })]
      : lots;

  return (
    <Touchable
      label={[t('recall.banner'), title, danger, ...shown].filter(Boolean).join('. ')}
      onPress={onPress}
      style={styles.banner}
    >
      <Icon name="warning" size={24} tone="onRecall" />
      <View style={styles.texts}>
        <Txt variant="label" tone="onRecall">
          {t('recall.banner')}
        </Txt>
        {title && (
          <Txt tone="onRecall" style={styles.title}>
            {title}
          </Txt>
        )}
        {danger !== '' && <Txt tone="onRecall">{danger}</Txt>}
        {shown.map((lot) => (
          <Txt
            key={lot}
            variant="code"
            tone="onRecall"
            numberOfLines={!showsAllLots && lot.length > LONGEST_LOT ? 4 : undefined}
          >
            {unbroken(lot)}
          </Txt>
        ))}
      </View>
      <Icon name={recall ? 'chevron-forward' : 'refresh'} size={20} tone="onRecall" />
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
    title: { fontWeight: '700' },
    texts: { flex: 1, gap: 3 },
  });
}
