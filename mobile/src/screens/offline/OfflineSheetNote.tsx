import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Note } from '../../components/Note';
import { useFormats } from '../../i18n/formats';

/** On a good network the server's sheet comes first, and the note would only make the page jump. */
const SERVER_HEAD_START_MS = 1000;

/** Dates a sheet that comes from the offline catalogue. */
export function OfflineSheetNote({
  builtAt,
  isStale,
}: {
  builtAt: number;
  isStale: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isLate, setLate] = useState(false);
  useEffect(() => {
    const timer = isStale ? undefined : setTimeout(() => setLate(true), SERVER_HEAD_START_MS);
    return () => clearTimeout(timer);
  }, [isStale]);

  if (!isStale && !isLate) return null;
  return <Note icon="cloud-offline-outline" text={t('offline.sheetDate', { date: formats.date(builtAt) })} />;
}
