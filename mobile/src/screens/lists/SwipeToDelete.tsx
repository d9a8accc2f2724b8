import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '../../components/Icon';
import { RADIUS, type Theme, useStyles } from '../../theme';

/** Far more than a scroll needs to begin, so a slanted scroll is never taken for a swipe. */
const STARTS_AFTER = 36;
const DELETES_AFTER = 110;

interface Props {
  onDelete: () => Promise<void>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeable}
      dragOffsetFromRightEdge={STARTS_AFTER}
      dragOffsetFromLeftEdge={Number.MAX_SAFE_INTEGER}
      rightThreshold={DELETES_AFTER}
      renderRightActions={renderBin}
      onSwipeableWillOpen={() => void onDelete().catch(() => swipeable.current?.close())}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const renderBin = (): ReactElement => <Bin />;

function Bin(): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.bin}>
      <Icon name="trash" tone="onRecall" />
    </View>
  );
}

function makeStyles({ colors }: Theme) {
  return StyleSheet.create({
    bin: {
      flex: 1,
      alignItems: 'flex-end',
      justifyContent: 'center',
      paddingRight: 24,
      borderRadius: RADIUS.row,
      backgroundColor: colors.recall,
    },
  });
}
