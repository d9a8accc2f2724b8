import { useNavigation } from '@react-navigation/native';
import { parisDay } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { AwaitedRecallBanner, RecallBanner } from '../../components/RecallBanner';
import { Touchable } from '../../components/Touchable';
import { useFormats } from '../../i18n/formats';
import type { SheetRecalls } from '../../types/recall';

interface Props {
  barcode: string;
  recalls: SheetRecalls;
  /** What the pack's own code says. */
  pack?: { lot?: string; useBy?: string };
  onRetry: () => void;
  showsTitles?: boolean;
  showsAllLots?: boolean;
}

/** A link can hold any text as the date. */
function hasPassed(day: string | undefined): day is string {
  return day !== undefined && z.iso.date().safeParse(day).success && day < parisDay(new Date());
}

export function RecallNotices({
  barcode,
  recalls,
  pack,
  onRetry,
  showsTitles,
  showsAllLots,
}: Props): ReactElement {
  const navigation = useNavigation();
  const useBy = pack?.useBy;
  const open = (id: string): void => navigation.navigate('Recall', { id, barcode });

  return (
    <>
      {recalls.isAwaitingDetails && <AwaitedRecallBanner mark={recalls.mark} onRetry={onRetry} />}
      {recalls.warnings.map((warning) => (
        <RecallBanner
          key={warning.recall.id}
          warning={warning}
          packLot={pack?.lot}
          showsTitle={showsTitles}
          showsAllLots={showsAllLots}
          onPress={() => open(warning.recall.id)}
        />
      ))}
      {hasPassed(useBy) && <UseByNote day={useBy} />}
      {recalls.past.map(({ id, startDate, endDate }) => (
        <PastRecall key={id} day={endDate ?? startDate} onPress={() => open(id)} />
      ))}
    </>
  );
}

function UseByNote({ day }: { day: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  return <Note icon="calendar-outline" text={t('recall.useByPassed', { date: formats.day(day) })} />;
}

function PastRecall({ day, onPress }: { day: string; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const text = t('recall.past', { date: formats.day(day) });
  return (
    <Touchable label={text} onPress={onPress}>
      <Note icon="time-outline" tone="muted" text={text}>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Note>
    </Touchable>
  );
}
