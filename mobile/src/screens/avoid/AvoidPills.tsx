import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupHeading } from '../../components/GroupHeading';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useAvoidToggle } from '../../hooks/avoid';
import { RADIUS, type Theme, useStyles } from '../../theme';
import type { AvoidOption } from '../../types/avoid';

interface Props {
  title: string;
  options: AvoidOption[];
}

export function AvoidPills({ title, options }: Props): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <>
      <GroupHeading title={title} />
      <View role="group" aria-label={title} style={styles.pills}>
        {options.map((option) => (
          <Pill key={option.list + option.key} option={option} />
        ))}
      </View>
    </>
  );
}

function Pill({ option }: { option: AvoidOption }): ReactElement {
  const styles = useStyles(makeStyles);
  const { isAvoided, toggle } = useAvoidToggle(option);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isAvoided}
      label={option.name}
      onPress={toggle}
      style={[styles.pill, isAvoided && styles.chosen]}
    >
      <Icon name={isAvoided ? 'hand-left' : 'add'} size={16} tone={isAvoided ? 'onFill' : 'muted'} />
      <Txt variant="label" tone={isAvoided ? 'onFill' : 'text'}>
        {option.name}
      </Txt>
    </Touchable>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    pill: {
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingLeft: 12,
      paddingRight: 16,
      paddingVertical: 6,
      borderRadius: RADIUS.bar,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    chosen: { backgroundColor: colors.selected },
  });
}
