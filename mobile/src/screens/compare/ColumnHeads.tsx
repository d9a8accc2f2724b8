import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Thumbnail } from '../../components/Thumbnail';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useSheetLine } from '../../hooks/productLine';
import { useOpenSheet, useSheet } from '../../hooks/sheet';
import { unbroken } from '../../utils/productText';
import { isRedMark } from '../../utils/recallMarks';
import { columns } from './columns';

const WAITING_TEXTS = {
  loading: 'common.loading',
  offline: 'common.noConnection',
  failed: 'common.failed',
} as const;

interface Props {
  barcodes: string[];
  onRemove: (barcode: string) => void;
}

export function ColumnHeads({ barcodes, onRemove }: Props): ReactElement {
  return (
    <View style={columns.row}>
      {barcodes.map((barcode) => (
        <ColumnHead key={barcode} barcode={barcode} onRemove={() => onRemove(barcode)} />
      ))}
    </View>
  );
}

function ColumnHead({ barcode, onRemove }: { barcode: string; onRemove: () => void }): ReactElement {
  const { t } = useTranslation();
  const openSheet = useOpenSheet();
  const { sheet, waiting } = useSheet(barcode);
  const line = useSheetLine(barcode, sheet);
  const absence = t(sheet ? 'unknown.title' : WAITING_TEXTS[waiting.state]);
  const detail = sheet?.product ? line.detail : absence;
  const recall = line.recallMark && t(`recall.marks.${line.recallMark}`);

  return (
    <View style={columns.cell}>
      <Touchable
        label={[line.name, recall, detail].filter(Boolean).join(', ')}
        onPress={() => openSheet(barcode)}
        style={styles.product}
      >
        <Thumbnail {...line} size={56} />
        <Txt variant="label" centered style={columns.name}>
          {line.name}
        </Txt>
        <Txt variant="detail" tone="muted" centered>
          {unbroken(detail)}
        </Txt>
        {recall && (
          <Txt variant="tag" tone={isRedMark(line.recallMark) ? 'danger' : 'caution'} centered>
            {recall}
          </Txt>
        )}
      </Touchable>
      <IconButton
        label={t('compare.remove', { name: line.name })}
        icon="close-circle-outline"
        variant="bare"
        onPress={onRemove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  product: { flexGrow: 1, alignSelf: 'stretch', alignItems: 'center', gap: 4 },
});
