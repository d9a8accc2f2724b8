import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../components/announce';
import { IconButton } from '../../components/IconButton';
import { Note } from '../../components/Note';
import { useMembership } from '../../hooks/household';

/** Says that this phone is no longer in its household. Drawn below the rows, so that they do not shift. */
export function DroppedWarning(): ReactElement | null {
  const { t } = useTranslation();
  const { wasDropped, dismissDroppedWarning } = useMembership();
  useAnnouncement(useIsFocused() && wasDropped ? t('household.dropped') : undefined);
  if (!wasDropped) return null;
  return (
    <Note icon="people-outline" text={t('household.dropped')}>
      <IconButton label={t('problem.dismiss')} icon="close" variant="bare" onPress={dismissDroppedWarning} />
    </Note>
  );
}
