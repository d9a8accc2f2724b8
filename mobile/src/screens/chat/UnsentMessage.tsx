import { useMutation } from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Confirmation } from '../../components/Confirmation';
import { Txt } from '../../components/Txt';
import type { Bubble, Resender } from '../../types/chat';
import { inBackground } from '../../utils/tasks';

const REASONS: Partial<Record<string, ParseKeys>> = {
  maker_changed: 'chat.makerChanged',
  thread_unknown: 'maker.threadGone',
};

interface Props {
  text: string | null;
  refusal: NonNullable<Bubble['refusal']>;
  resender: Resender | null;
}

/** Why a message was not sent, and what can be done. Its text stays until it is sent again or deleted. */
export function UnsentMessage({ text, refusal, resender }: Props): ReactElement {
  const { t } = useTranslation();
  const [isDeleting, setDeleting] = useState(false);
  const canResend = resender !== null && text !== null;
  const resend = useMutation({
    mutationFn: async () => canResend && resender.write(text).then(refusal.remove),
  });
  const reason = REASONS[refusal.error] ?? 'problem.turnedDown';

  return (
    <View role="listitem" style={styles.panel}>
      <Txt variant="detail" tone="danger" style={styles.reason}>
        {t(resend.isError ? 'common.failedHint' : reason)}
      </Txt>
      <View style={styles.actions}>
        <Button label={t('common.delete')} variant="plain" onPress={() => setDeleting(true)} />
        {canResend && (
          <Button
            label={resender.newMaker ? t('chat.sendTo', { maker: resender.newMaker }) : t('chat.sendAgain')}
            variant="outline"
            disabled={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
      </View>
      {isDeleting && (
        <Confirmation
          title={t('chat.deleteUnsent')}
          warning={t('problem.discardBody')}
          confirmLabel={t('common.delete')}
          onConfirm={() => inBackground(refusal.remove())}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'flex-end', gap: 6 },
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, maxWidth: '100%' },
});
