import { LIMITS, messageText } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BoundField } from '../../components/BoundField';
import { DiscardGuard } from '../../components/DiscardGuard';
import { IconButton } from '../../components/IconButton';
import { type DraftPlace, useStoredDraft } from '../../hooks/chat';
import { useOneFieldForm } from '../../hooks/oneFieldForm';

interface Props {
  draft: DraftPlace;
  /** Null when nothing can be sent. The box then goes away, unless it holds a draft. */
  write: ((text: string) => Promise<void>) | null;
}

export function Composer({ draft, write }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { field, hasDraft, isBusy, submit, typed, setTyped } = useOneFieldForm({
    schema: messageText,
    explain: (text) => t('chat.length', { length: text.trim().length, max: LIMITS.messageLength }),
    submit: (text) => write?.(text) ?? Promise.reject(new Error('There is no key to seal with.')),
  });
  const { discard } = useStoredDraft(draft, typed, setTyped);
  if (!write && typed === '') return null;

  return (
    <>
      <BoundField {...field} label={t('chat.field')} icon="lock-closed-outline" multiline>
        <IconButton
          label={t('common.send')}
          icon="arrow-up"
          variant="action"
          disabled={!write || !hasDraft || isBusy}
          onPress={submit}
        />
      </BoundField>
      <DiscardGuard hasDraft={hasDraft} onDiscard={discard} />
    </>
  );
}
