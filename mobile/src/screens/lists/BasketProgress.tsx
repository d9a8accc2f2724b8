import { useIsFocused } from '@react-navigation/native';
import type { ListName } from '@scanner/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { KeepAwake } from '../../components/KeepAwake';
import { ProgressBar } from '../../components/ProgressBar';
import { Txt } from '../../components/Txt';
import { useListActions } from '../../hooks/listActions';
import { useBasket } from '../../hooks/lists';
import { SortButton } from './SortButton';

interface Props {
  list: ListName;
  /** During a search, the entries that it shows. No other is cleared. */
  shownKeys?: string[];
}

/** Its height never depends on the ticks, or the rows below would move under the finger. */
export function BasketProgress({ list, shownKeys }: Props): ReactElement {
  const { t } = useTranslation();
  const { ticked, total } = useBasket(list);
  const shown = useBasket(list, shownKeys);
  const { clearTicked } = useListActions();
  const isShopping = useIsFocused() && ticked > 0 && ticked < total;

  return (
    <View style={styles.block}>
      <View style={styles.line}>
        <Txt variant="tag" tone="muted" numberOfLines={2} adjustsFontSizeToFit style={styles.count}>
          {t('lists.progress', { ticked, total })}
        </Txt>
        <SortButton list={list} />
        <Button
          label={t('lists.clearTicked')}
          variant="plain"
          disabled={shown.ticked === 0}
          onPress={() => clearTicked(list, shownKeys)}
        />
      </View>
      <ProgressBar fraction={ticked / total} />
      {isShopping && <KeepAwake />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { marginTop: -8 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 2 },
  count: { flexGrow: 1, flexBasis: 80 },
});
