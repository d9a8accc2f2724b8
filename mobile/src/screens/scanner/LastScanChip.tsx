import { memo, type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Frost } from '../../components/Frost';
import { GradeRing } from '../../components/GradeRing';
import { Tag } from '../../components/Tag';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useLineOf } from '../../hooks/productLine';
import { useLastBarcode } from '../../hooks/scanning';
import { useOpenSheet, useSavedSheet } from '../../hooks/sheet';

export function LastScanChip(): ReactElement | null {
  // The scan's sheet is drawn first.
  const barcode = useDeferredValue(useLastBarcode());
  return barcode === null ? null : <Chip barcode={barcode} />;
}

const Chip = memo(function Chip({ barcode }: { barcode: string }): ReactElement {
  const openSheet = useOpenSheet();
  const { t } = useTranslation();
  // One sheet, where a row would read every saved summary and slow the start.
  const { name, photoUri, kind, grade, recalled } = useLineOf()(barcode, useSavedSheet(barcode)?.product);
  const label = t('scanner.lastScan', { name });

  return (
    <Frost>
      <Touchable
        label={recalled ? `${label}, ${t('recall.tag')}` : label}
        onPress={() => openSheet(barcode)}
        style={styles.chip}
      >
        {kind && <Thumbnail photoUri={photoUri} kind={kind} size={36} />}
        <Txt variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </Txt>
        {recalled ? (
          <Tag text={t('recall.tag')} tone="danger" icon="warning" />
        ) : (
          grade && <GradeRing mark={grade} size={30} />
        )}
      </Touchable>
    </Frost>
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
  name: { flex: 1 },
});
