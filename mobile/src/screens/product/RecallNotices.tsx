import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { RecallBanner } from '../../components/RecallBanner';
import { Touchable } from '../../components/Touchable';
import type { SheetRecalls } from '../../hooks/sheet';
import { useFormats } from '../../i18n/formats';

interface Props {
  barcode: string;
  recalls: SheetRecalls;
  onRetry: () => void;
  showsTitles?: boolean;
  showsAllLots?: boolean;
}

/** Past recalls keep a quiet line, because the pack may still be in a cupboard. */
export function RecallNotices({ barcode, recalls, onRetry, showsTitles, showsAllLots }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const open = (id: string): void => navigation.navigate('Recall', { id, barcode });

  return (
    <>
      {recalls.isAwaitingDetails && <RecallBanner recall={null} onPress={onRetry} />}
      {recalls.active.map((recall) => (
        <RecallBanner
          key={recall.id}
          recall={recall}
          showsTitle={showsTitles}
          showsAllLots={showsAllLots}
          onPress={() => open(recall.id)}
        />
      ))}
      {recalls.past.map(({ id, startDate, endDate }) => {
        const text = t('recall.past', { date: formats.day(endDate ?? startDate) });
        return (
          <Touchable key={id} label={text} onPress={() => open(id)}>
            <Note icon="time-outline" tone="muted" text={text}>
              <Icon name="chevron-forward" size={16} tone="muted" />
            </Note>
          </Touchable>
        );
      })}
    </>
  );
}
