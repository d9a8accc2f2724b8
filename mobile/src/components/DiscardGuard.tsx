import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation } from './Confirmation';

interface Props {
  hasDraft: boolean;
  onDiscard?: () => void;
}

/** Asks before leaving a screen would lose what was typed. */
export function DiscardGuard({ hasDraft, onDiscard }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasDraft, ({ data }) => setLeaving(data.action));

  return (
    leaving && (
      <Confirmation
        title={t('problem.discardTitle')}
        warning={t('problem.discardBody')}
        confirmLabel={t('problem.discard')}
        onConfirm={() => {
          onDiscard?.();
          navigation.dispatch(leaving);
        }}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
