import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/announce';
import { Txt } from '../../components/Txt';
import { describeFailure } from '../../hooks/failures';

/** Why a request failed, or nothing. */
export function ErrorText({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const text = error ? describeFailure(error, t) : undefined;
  useAnnouncement(text);
  return text ? (
    <Txt variant="detail" tone="danger" role="alert">
      {text}
    </Txt>
  ) : null;
}
