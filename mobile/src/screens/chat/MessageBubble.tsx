import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';
import { Txt } from '../../components/Txt';
import { useFormats } from '../../i18n/formats';
import { RADIUS, type Theme, type Tone, useStyles, translucent } from '../../theme';
import type { Bubble } from '../../types/chat';

const MARKS: Record<Bubble['state'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'time-outline', tone: 'caution' },
  sent: { icon: 'checkmark', tone: 'muted' },
  read: { icon: 'checkmark-done', tone: 'good' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
};

interface Props {
  bubble: Bubble;
  /** The other side, whom a screen reader names. */
  correspondent: string;
}

export function MessageBubble({ bubble: { isMine, text, at, state }, correspondent }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const time = useFormats().dateAndTime(at);
  const { icon, tone } = MARKS[state];
  const body = text ?? t('chat.unreadable');
  const spoken = isMine ? [t('chat.you'), body, time, t(`chat.${state}`)] : [correspondent, body, time];

  return (
    <View
      accessible
      role="listitem"
      aria-label={spoken.join(', ')}
      style={[styles.bubble, isMine ? styles.mine : styles.theirs]}
    >
      <Txt selectable tone={text === null ? 'muted' : 'text'} style={text === null && styles.unreadable}>
        {body}
      </Txt>
      <View style={styles.footer}>
        <Txt variant="detail" tone="muted">
          {time}
        </Txt>
        {isMine && (
          <View style={styles.mark}>
            <Icon name={icon} size={15} tone={tone} />
            <Txt variant="detail" tone={tone}>
              {t(`chat.${state}`)}
            </Txt>
          </View>
        )}
      </View>
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    bubble: {
      gap: 2,
      maxWidth: '86%',
      paddingHorizontal: 14,
      paddingVertical: 10,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.hairline,
    },
    mine: {
      alignSelf: 'flex-end',
      borderBottomRightRadius: 6,
      backgroundColor: translucent(colors.selected),
    },
    theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: 6, backgroundColor: colors.card },
    unreadable: { fontStyle: 'italic' },
    footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: 8 },
    mark: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  });
}
