import {
  type NavigationAction,
  type NavigationState,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { type ListName, type Product } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BlurBackground } from '../../components/BlurBackground';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { Txt } from '../../components/Txt';
import { useListActions } from '../../hooks/listActions';
import { useListEntry } from '../../hooks/lists';
import { RADIUS, type Theme, useStyles } from '../../theme';
import { productName } from '../../utils/productText';

const LIST_BUTTONS = {
  favourite: { text: 'lists.favouriteAction', off: 'heart-outline', on: 'heart' },
  repurchase: { text: 'lists.repurchase', off: 'repeat', on: 'checkmark-circle' },
} as const;

interface Props {
  barcode: string;
  product: Product | null;
}

/** Returns to Scan to tick if the sheet was opened from it, so that the next scan still ticks the list. */
function backToScanning({ routes }: NavigationState): NavigationAction {
  const ticking = routes.find(({ name }) => name === 'ScanToTick');
  return ticking
    ? StackActions.popTo(ticking.name, ticking.params)
    : StackActions.popTo('Tabs', { screen: 'Scan' });
}

export function ActionBar({ barcode, product }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(makeStyles);
  const navigation = useNavigation();
  const name = productName(barcode, product);

  return (
    <BlurBackground style={styles.bar}>
      <View style={styles.actions}>
        {product && (
          <>
            <Action
              icon="chatbubble-outline"
              text={t('sheet.message')}
              label={t('sheet.messageMaker') + (product.makerKey ? '' : `, ${t('chat.notJoined')}`)}
              isUnavailable={!product.makerKey}
              onPress={() => navigation.navigate('Conversation', { barcode })}
            />
            <Action
              icon="star-outline"
              text={t('sheet.rate')}
              onPress={() => navigation.navigate('Rate', { barcode })}
            />
          </>
        )}
        <ListAction list="favourite" barcode={barcode} name={name} />
        <ListAction list="repurchase" barcode={barcode} name={name} />
      </View>
      <Touchable
        label={t('sheet.scanAnother')}
        onPress={() => navigation.dispatch(backToScanning)}
        style={styles.scan}
      >
        <Icon name="scan" size={24} tone="onFill" />
      </Touchable>
    </BlurBackground>
  );
}

function ListAction({
  list,
  barcode,
  name,
}: {
  list: ListName;
  barcode: string;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const { add } = useListActions();
  const isListed = useListEntry(list, barcode) !== undefined;
  const { text, on, off } = LIST_BUTTONS[list];
  return (
    <Action
      icon={isListed ? on : off}
      text={t(text)}
      label={isListed ? `${t(text)}, ${t('lists.already')}` : undefined}
      isOn={isListed}
      onPress={() => add(list, { barcode }, name)}
    />
  );
}

interface ActionProps {
  icon: IconName;
  text: string;
  label?: string;
  isOn?: boolean;
  /** Crossed out, but it can still be pressed to learn why. */
  isUnavailable?: boolean;
  onPress: () => void;
}

function Action({ icon, text, label = text, isOn, isUnavailable, onPress }: ActionProps): ReactElement {
  const styles = useStyles(makeStyles);
  const idleTone = isUnavailable ? 'muted' : 'text';
  const tone = isOn ? 'good' : idleTone;
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <View>
        <Icon name={icon} tone={tone} />
        {isUnavailable && <View style={styles.slash} />}
      </View>
      <Txt variant="barLabel" tone={tone} maxFontSizeMultiplier={1.5} centered>
        {text}
      </Txt>
    </Touchable>
  );
}

function makeStyles({ colors, handedRow }: Theme) {
  return StyleSheet.create({
    bar: { flexDirection: handedRow, alignItems: 'center', marginHorizontal: -6, padding: 5 },
    // Long words and large text wrap onto a second line, so that every action stays in reach.
    actions: { flex: 1, flexDirection: handedRow, flexWrap: 'wrap', paddingHorizontal: 4 },
    action: {
      flexGrow: 1,
      minHeight: 52,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 2,
      paddingHorizontal: 2,
    },
    slash: {
      position: 'absolute',
      top: '50%',
      left: -2,
      right: -2,
      height: 1.5,
      backgroundColor: colors.muted,
      transform: [{ rotate: '45deg' }],
    },
    scan: {
      width: 52,
      height: 52,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: colors.action,
    },
  });
}
