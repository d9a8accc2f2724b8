import { type RecallFeedState, recallFreshness } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../i18n/formats';
import { Txt } from './Txt';

interface Props {
  feed: RecallFeedState;
}

/** The app never says "no recall": it says how recent its knowledge is. */
export function RecallFreshnessLine({ feed }: Props): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const freshness = recallFreshness(feed, new Date());
  const date = feed.recallsCheckedAt === null ? '' : formats.dateAndTime(feed.recallsCheckedAt);

  return (
    <Txt variant="detail" tone={freshness === 'fresh' ? 'muted' : 'caution'} centered>
      {t(`recall.${freshness}`, { date })}
    </Txt>
  );
}
