import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Tag } from '../../components/Tag';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { type Theme, useStyles } from '../../theme';
import type { AvoidVerdict } from '../../types/avoid';
import type { Substance } from '../../types/contents';
import { joinDetails } from '../../utils/productText';
import { isAvoided, isFlagged } from '../../utils/substances';
import { SubstanceDrawer } from './SubstanceDrawer';

interface Props {
  substances: Substance[];
  verdict: AvoidVerdict | null;
  isNumbered?: boolean;
}

/** Additives or cosmetic ingredients. Each opens its explanation. */
export function SubstanceList({ substances, verdict, isNumbered }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const [opened, setOpened] = useState<Substance | null>(null);

  return (
    <View style={styles.list}>
      {substances.map((substance, index) => {
        const { title, plainName, role, findings } = substance;
        const detail = joinDetails(plainName, role);
        const tag = findings[0]?.tag;
        const avoided = isAvoided(substance, verdict);
        return (
          <Touchable
            key={index}
            label={[title, avoided && t('substance.avoided'), detail, tag].filter(Boolean).join(', ')}
            onPress={() => setOpened(substance)}
            style={styles.row}
          >
            {isNumbered && (
              <Txt variant="code" tone="muted" style={styles.position}>
                {index + 1}
              </Txt>
            )}
            <View style={styles.texts}>
              <Txt tone={avoided ? 'danger' : 'text'} style={avoided && styles.avoided}>
                {title}
              </Txt>
              {detail !== '' && (
                <Txt variant="detail" tone="muted">
                  {detail}
                </Txt>
              )}
              {tag && <Tag text={tag} tone={isFlagged(substance) ? 'caution' : 'muted'} />}
            </View>
            {avoided && <Icon name="hand-left" size={16} tone="danger" />}
            <Icon name="chevron-forward" size={16} tone="muted" />
          </Touchable>
        );
      })}
      {opened && <SubstanceDrawer substance={opened} onClose={() => setOpened(null)} />}
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    list: { marginBottom: -8 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      paddingVertical: 9,
      borderTopWidth: 1,
      borderColor: colors.hairline,
    },
    position: { minWidth: 18, flexShrink: 0, alignSelf: 'flex-start', lineHeight: 22 },
    texts: { flex: 1, alignItems: 'flex-start', gap: 3 },
    avoided: { fontWeight: '700' },
  });
}
