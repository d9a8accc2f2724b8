import { useNavigation } from '@react-navigation/native';
import { type Alert, checkLot } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LoadStateView } from '../../components/LoadStateView';
import { Note } from '../../components/Note';
import { ProductRow } from '../../components/ProductRow';
import { RecallFreshnessLine } from '../../components/RecallFreshnessLine';
import { RowList } from '../../components/RowList';
import { useAlerts, useAlertsLoadState } from '../../hooks/alerts';
import { useRefusals } from '../../hooks/problems';
import { useLineOf } from '../../hooks/productLine';
import { useRecallIndex } from '../../hooks/recallState';
import { useScannedLots } from '../../hooks/scannedLots';
import { useFormats } from '../../i18n/formats';
import { SPACE } from '../../theme';
import { joinDetails } from '../../utils/productText';
import { markOf, matchByCode, phaseOf } from '../../utils/recallMarks';

export function AlertList(): ReactElement | null {
  const { t } = useTranslation();
  const alerts = useAlerts();
  const feed = useRecallIndex();
  const waiting = useAlertsLoadState();

  return (
    alerts && (
      <RowList
        data={alerts}
        keyExtractor={(alert) => alert.id}
        renderItem={({ item }) => <AlertRow alert={item} />}
        ListHeaderComponent={Refusals}
        ListEmptyComponent={
          waiting ? (
            <LoadStateView {...waiting} />
          ) : (
            <EmptyState
              icon="notifications-outline"
              title={t('inbox.noAlerts')}
              body={t('inbox.noAlertsHint')}
            />
          )
        }
        ListFooterComponent={<RecallFreshnessLine feed={feed} />}
        ListFooterComponentStyle={styles.footer}
      />
    )
  );
}

function AlertRow({ alert: { barcode, product, recall, read, outcome } }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const line = useLineOf()(barcode, product);
  const phase = phaseOf(recall, useRecallIndex().today);
  const namedLot = useScannedLots(barcode).find((lot) => checkLot(recall.lots, lot) === 'named');
  const settledAs = outcome ? t(`alert.${outcome}`) : undefined;

  return (
    <ProductRow
      line={{
        ...line,
        name: product?.name ?? (recall.title || line.name),
        detail: joinDetails(
          namedLot && t('recall.scannedLot', { lot: namedLot }),
          recall.risk || recall.reason,
          formats.day(recall.startDate),
        ),
        grade: null,
        recallMark: outcome ? null : markOf({ match: matchByCode(barcode), phase }),
      }}
      flag={read ? settledAs : t('inbox.new')}
      onPress={() => navigation.navigate('Recall', { id: recall.id, barcode })}
    />
  );
}

function Refusals(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {useRefusals().map(({ key, text, dismiss }) => (
        <View key={key} style={styles.refusal}>
          <Note icon="alert-circle-outline" text={text}>
            <IconButton label={t('problem.dismiss')} icon="close" variant="bare" onPress={dismiss} />
          </Note>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACE.cards },
  refusal: { marginBottom: SPACE.rows },
});
