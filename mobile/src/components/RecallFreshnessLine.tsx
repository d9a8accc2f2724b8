import { type RecallFeedState, recallFreshness } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../i18n/formats';
import { Txt } from './Txt';

interface Props {
  feed: RecallFeedState;
}

/** Shows when recalls were last checked. The app never says "no recall", since its data can be incomplete. */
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
