import { useNavigation } from '@react-navigation/native';
import type { ListName } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SPACE, type Theme, useStyles } from '../../theme';

const ROOM_FOR_TWO_LABELS = 360;

interface Props {
  list: ListName;
  isEmpty: boolean;
}

/** Always one line, to leave a small screen to the list. */
export function ListButtons({ list, isEmpty }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const add = {
    label: t('lists.add'),
    icon: 'add',
    onPress: () => navigation.navigate('AddToList', { list }),
  } as const;
  const scan = isEmpty
    ? { label: t('lists.openScanner'), onPress: () => navigation.navigate('Tabs', { screen: 'Scan' }) }
    : { label: t('lists.scanToTick'), onPress: () => navigation.navigate('ScanToTick', { list }) };

  return (
    <View style={styles.row}>
      {width / fontScale < ROOM_FOR_TWO_LABELS ? (
        <IconButton {...add} />
      ) : (
        <Button {...add} variant="outline" style={styles.add} />
      )}
      <Button {...scan} icon="scan" style={styles.scan} />
    </View>
  );
}

function makeStyles({ handedRow }: Theme) {
  return StyleSheet.create({
    row: { flexDirection: handedRow, alignItems: 'center', gap: SPACE.rows },
    add: { flexGrow: 1 },
    scan: { flexGrow: 1, flexShrink: 1 },
  });
}
