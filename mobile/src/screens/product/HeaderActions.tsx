import { printedBarcode } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useSheetLine } from '../../hooks/productLine';
import { useShare } from '../../hooks/sharing';
import { useCopy } from '../../hooks/toast';
import { RADIUS, type Theme, useStyles } from '../../theme';
import type { SavedSheet } from '../../types/sheet';
import { lineAsText } from '../../utils/lineAsText';

interface Props {
  barcode: string;
  sheet: SavedSheet | null;
}

export function HeaderActions({ barcode, sheet }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const copy = useCopy();
  const line = useSheetLine(barcode, sheet);
  const { share, isSharing } = useShare();
  const code = printedBarcode(barcode);

  return (
    <>
      <Touchable label={t('sheet.copyCode', { code })} onPress={() => copy(code)} style={styles.chip}>
        <Txt variant="code" maxFontSizeMultiplier={1.2}>
          {code}
        </Txt>
        <Icon name="copy-outline" size={16} tone="muted" />
      </Touchable>
      <IconButton
        label={t('common.share')}
        icon="share-outline"
        disabled={isSharing}
        onPress={() => share({ text: lineAsText(line, t), subject: { kind: 'product', barcode } })}
      />
    </>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    chip: {
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingHorizontal: 14,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
  });
}
