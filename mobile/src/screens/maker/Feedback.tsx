import { useNavigation } from '@react-navigation/native';
import { CRITERIA, LIMITS, type ProductFeedback } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FactLine } from '../../components/FactLine';
import { GroupHeading } from '../../components/GroupHeading';
import { LoadStateView } from '../../components/LoadStateView';
import { MenuRow } from '../../components/MenuRow';
import { RowList } from '../../components/RowList';
import { useFeedbackExport, useProductFeedback, useReportedMistakes } from '../../hooks/makerFeedback';
import { useFormats } from '../../i18n/formats';
import { SPACE } from '../../theme';
import { joinDetails } from '../../utils/productText';
import { ErrorText } from '../shared/ErrorText';

export function Feedback(): ReactElement {
  const { t } = useTranslation();
  const { items, waiting, loadMore } = useProductFeedback();
  return (
    <RowList
      tabIndex={0}
      data={items}
      keyExtractor={({ barcode }) => barcode}
      renderItem={({ item }) => <FeedbackCard product={item} />}
      onEndReached={loadMore}
      ListHeaderComponent={Header}
      ListEmptyComponent={
        waiting ? null : (
          <EmptyState icon="barcode-outline" title={t('maker.noProducts')} body={t('maker.noProductsHint')} />
        )
      }
      ListFooterComponent={waiting && <LoadStateView {...waiting} />}
    />
  );
}

function Header(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const mistakes = useReportedMistakes();
  const csv = useFeedbackExport();

  return (
    <View style={styles.header}>
      {mistakes.length > 0 && <GroupHeading title={t('feedback.mistakes')} />}
      {mistakes.map(({ barcode, productName, text, day }, index) => (
        <MenuRow
          key={index}
          icon="flag-outline"
          label={productName}
          detail={`${text}\n${formats.day(day)}`}
          onPress={() => navigation.navigate('MakerProduct', { barcode })}
        />
      ))}
      <GroupHeading title={t('maker.products')}>
        <Button
          label={t('feedback.saveCsv')}
          icon="download-outline"
          variant="plain"
          busy={csv.isPending}
          onPress={() => csv.mutate()}
        />
      </GroupHeading>
      <ErrorText error={csv.error} />
    </View>
  );
}

function FeedbackCard({ product }: { product: ProductFeedback }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { name, format, scoreAvg, voteCount, criteria, scannedBy, listedBy } = product;
  const few = t('feedback.few', { min: LIMITS.smallestShownCount });
  const score =
    scoreAvg === null ? t('sheet.notEnoughVotes') : t('sheet.outOfFive', { score: formats.score(scoreAvg) });

  return (
    <Card title={name} aside={format || undefined}>
      <FactLine
        name={t('feedback.score')}
        value={joinDetails(score, voteCount !== null && t('sheet.votes', { count: voteCount }))}
      />
      {CRITERIA.map(
        (criterion) =>
          criteria[criterion] !== undefined && (
            <FactLine
              key={criterion}
              name={t(`rate.${criterion}`)}
              value={formats.score(criteria[criterion])}
            />
          ),
      )}
      <FactLine name={t('feedback.scannedBy')} value={scannedBy ?? few} />
      <FactLine name={t('feedback.listedBy')} value={listedBy ?? few} />
    </Card>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.rows, paddingBottom: 4 } });
