import { useNavigation } from '@react-navigation/native';
import type { Recall } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { Tag } from '../../components/Tag';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { RADIUS } from '../../theme';
import { joinDetails } from '../../utils/productText';

export function RecallRow({ recall }: { recall: Recall }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { id, title, shops, places } = recall;
  const details = [
    joinDetails(formats.day(recall.startDate), recall.risk || recall.reason),
    joinDetails(shops, places),
  ].filter(Boolean);
  const noBarcode = recall.barcodes.length === 0 && t('allRecalls.noBarcode');
  const ended = !recall.active && t('recall.marks.ended');
  const label = [title, ...details, noBarcode, ended].filter(Boolean).join(', ');

  return (
    <Card action={{ label, onPress: () => navigation.navigate('Recall', { id }) }} style={styles.row}>
      <Txt variant="label">{title}</Txt>
      {details.map((detail) => (
        <Txt key={detail} variant="detail" tone="muted">
          {detail}
        </Txt>
      ))}
      {(noBarcode || ended) && (
        <View style={styles.tags}>
          {noBarcode && <Tag text={noBarcode} tone="caution" />}
          {ended && <Tag text={ended} tone="muted" />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: 12, borderRadius: RADIUS.row },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 4 },
});
