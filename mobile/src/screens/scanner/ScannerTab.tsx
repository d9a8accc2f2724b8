import { useNavigation } from '@react-navigation/native';
import { APP_NAME } from '@scanner/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../../components/Logo';
import { Txt } from '../../components/Txt';
import { usePreferences } from '../../hooks/appServices';
import { useOpenSheet } from '../../hooks/sheet';
import type { PackCode } from '../../utils/packCode';
import { LastScanChip } from './LastScanChip';
import { ScanningPage } from './ScanningPage';

export function ScannerTab(): ReactElement {
  const openSheet = useOpenSheet();
  const navigation = useNavigation();
  const { logo } = usePreferences();
  const openPack = (pack: PackCode): void => openSheet(pack.barcode, pack);

  const brand = (
    <View style={styles.brand}>
      <Logo variant={logo} size={36} />
      <Txt variant="heading" role="heading" aria-level={1}>
        {APP_NAME}
      </Txt>
    </View>
  );
  return (
    <ScanningPage
      onName={() => navigation.navigate('Search')}
      header={brand}
      onScan={openPack}
      onScanCompleted={openPack}
    >
      <LastScanChip />
    </ScanningPage>
  );
}

const styles = StyleSheet.create({ brand: { flexDirection: 'row', alignItems: 'center', gap: 10 } });
