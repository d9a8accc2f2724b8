import { useIsFocused } from '@react-navigation/native';
import type { ScanEvent } from '@scanner/domain';
import { memo, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { EmptyState } from '../../components/EmptyState';
import { GroupHeading } from '../../components/GroupHeading';
import { IconButton } from '../../components/IconButton';
import { ProductRow } from '../../components/ProductRow';
import { RowList } from '../../components/RowList';
import { useAreAlertsSettled } from '../../hooks/alerts';
import { useDeleteScans, useHistoryPages } from '../../hooks/history';
import { useProductLine } from '../../hooks/productLine';
import { useOpenSheet } from '../../hooks/sheet';
import { useFormats } from '../../i18n/formats';
import { joinDetails } from '../../utils/productText';
import { MedalCard } from './MedalCard';

export function OwnScans({ search }: { search: string }): ReactElement | null {
  const { t } = useTranslation();
  const deleteScans = useDeleteScans();
  const { slots, showMore } = useHistoryPages(useIsFocused(), search);
  const isSearching = search.trim() !== '';
  const [toDelete, setToDelete] = useState<ScanEvent | 'all' | null>(null);
  if (!slots) return null;

  return (
    <>
      <RowList
        data={slots}
        keyExtractor={(slot) => (slot.kind === 'scan' ? slot.scan.id : `day ${slot.daysAgo}`)}
        getItemType={(slot) => slot.kind}
        renderItem={({ item, index }) =>
          item.kind === 'scan' ? (
            <ScanRow scan={item.scan} onDelete={setToDelete} />
          ) : (
            <DayHeading {...item}>
              {index === 0 && !isSearching && (
                <Button label={t('history.deleteAll')} variant="plain" onPress={() => setToDelete('all')} />
              )}
            </DayHeading>
          )
        }
        onEndReached={showMore}
        scrollsToTopOn={search}
        ListHeaderComponent={isSearching ? null : MedalCard}
        ListEmptyComponent={
          isSearching ? (
            <EmptyState icon="search" title={t('common.noMatch')} />
          ) : (
            <EmptyState icon="time-outline" title={t('history.empty')} body={t('history.emptyHint')} />
          )
        }
      />
      {toDelete && (
        <Confirmation
          title={t(toDelete === 'all' ? 'history.deleteAll' : 'history.deleteOne')}
          warning={t('history.deleteWarning')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteScans(toDelete)}
          onClose={() => setToDelete(null)}
        />
      )}
    </>
  );
}

function DayHeading({
  at,
  daysAgo,
  children,
}: {
  at: string;
  daysAgo: number;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <GroupHeading title={[t('common.today'), t('common.yesterday')][daysAgo] ?? formats.longDate(at)}>
      {children}
    </GroupHeading>
  );
}

const ScanRow = memo(function ScanRow({
  scan,
  onDelete,
}: {
  scan: ScanEvent;
  onDelete: (scan: ScanEvent) => void;
}): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const openSheet = useOpenSheet();
  const { barcode, scannedAt } = scan;
  const line = useProductLine(barcode);
  const recallMark = useAreAlertsSettled(barcode) ? null : line.recallMark;

  return (
    <ProductRow
      line={{ ...line, recallMark, detail: joinDetails(formats.time(scannedAt), line.detail) }}
      onPress={() => openSheet(barcode)}
    >
      <IconButton
        label={t('history.deleteNamed', { name: line.name })}
        icon="trash-outline"
        variant="bare"
        onPress={() => onDelete(scan)}
      />
    </ProductRow>
  );
});
