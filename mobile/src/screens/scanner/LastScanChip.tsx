import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlurBackground } from '../../components/BlurBackground';
import { GradeRing } from '../../components/GradeRing';
import { RecallTag } from '../../components/RecallTag';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useSheetLine } from '../../hooks/productLine';
import { useLastBarcode } from '../../hooks/scanning';
import { useOpenSheet, useSavedSheet } from '../../hooks/sheet';

export function LastScanChip(): ReactElement | null {
  // Deferred, so that updating the chip does not delay the scan's sheet.
  const barcode = useDeferredValue(useLastBarcode());
  return barcode === null ? null : <Chip barcode={barcode} />;
}

const Chip = memo(function Chip({ barcode }: { barcode: string }): ReactElement {
  const openSheet = useOpenSheet();
  const { t } = useTranslation();
  const { name, photoUri, kind, aisle, grade, recallMark } = useSheetLine(barcode, useSavedSheet(barcode));
  const label = t('scanner.lastScan', { name });

  return (
    <BlurBackground>
      <Touchable
        label={recallMark ? `${label}, ${t(`recall.marks.${recallMark}`)}` : label}
        onPress={() => openSheet(barcode)}
        style={styles.chip}
      >
        {kind && <Thumbnail photoUri={photoUri} kind={kind} aisle={aisle} size={36} />}
        <View style={styles.texts}>
          <Txt variant="label" numberOfLines={2}>
            {name}
          </Txt>
          {recallMark && <RecallTag mark={recallMark} />}
        </View>
        {grade && !recallMark && <GradeRing mark={grade} size={30} />}
      </Touchable>
    </BlurBackground>
  );
});

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingVertical: 6,
    paddingHorizontal: 14,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 4, paddingVertical: 2 },
});
