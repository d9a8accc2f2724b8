import { useIsFocused } from '@react-navigation/native';
import { toBarcodeKey } from '@scanner/domain';
import { CameraView } from 'expo-camera';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Explanation } from '../../components/Explanation';
import { Field } from '../../components/Field';
import { IconButton } from '../../components/IconButton';
import { Page } from '../../components/Page';
import { Txt } from '../../components/Txt';
import { usePhone } from '../../hooks/phone';
import { openSystemSettings, useCameraAccess, useRecordScan } from '../../hooks/scanning';
import { PALETTES, RADIUS } from '../../theme';
import type { ScreenProps } from '../../types/routes';
import { createScanGate } from '../../utils/scanGate';
import { inBackground } from '../../utils/tasks';

export function ScannerTab({ navigation }: ScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation();
  const { camera } = usePhone();
  const access = useCameraAccess();
  const isFocused = useIsFocused();
  const recordScan = useRecordScan();
  const [gate] = useState(createScanGate);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  useEffect(() => navigation.addListener('blur', () => gate.pause()), [navigation, gate]);

  function open(barcode: string | null): void {
    setError(barcode === null ? t('scanner.unreadable') : undefined);
    if (barcode === null) return;
    setTyped('');
    recordScan(barcode);
    navigation.navigate('Product', { barcode });
  }

  function onRead({ data }: { data: string }): void {
    if (!navigation.isFocused()) return;
    const verdict = gate.read(data, Date.now());
    if (verdict.kind !== 'ignored') open(verdict.kind === 'accepted' ? verdict.barcode : null);
  }

  const submit = (): void => open(toBarcodeKey(typed));
  const showSettings = (): void =>
    inBackground(openSystemSettings().then((opened) => opened || setError(t('scanner.browserSettings'))));
  const field = (
    <Field
      label={t('scanner.typeCode')}
      icon="barcode-outline"
      inputMode="numeric"
      value={typed}
      onChangeText={setTyped}
      onSubmitEditing={submit}
      error={error}
    >
      <IconButton label={t('scanner.open')} icon="arrow-forward" variant="bare" onPress={submit} />
    </Field>
  );
  const obstacle = (
    {
      unasked: 'ask',
      denied: 'denied',
      blocked: 'denied',
      broken: 'broken',
      granted: null,
      checking: null,
    } as const
  )[access];

  return (
    <Page footer={field}>
      {obstacle ? (
        <Explanation
          icon="camera-outline"
          title={t(`scanner.${obstacle}Title`)}
          body={t(`scanner.${obstacle}Body`)}
        >
          {obstacle === 'denied' ? (
            <Button label={t('scanner.openSettings')} onPress={showSettings} />
          ) : (
            <Button
              label={t(obstacle === 'ask' ? 'scanner.allow' : 'common.retry')}
              onPress={() => inBackground(camera.ask())}
            />
          )}
        </Explanation>
      ) : (
        <View style={styles.stage}>
          {access === 'granted' && isFocused && (
            <CameraView
              style={StyleSheet.absoluteFill}
              barcodeScannerSettings={{ barcodeTypes: ['ean13', 'ean8', 'upc_a'] }}
              onCameraReady={() => gate.resume(Date.now())}
              onBarcodeScanned={onRead}
            />
          )}
          <View style={styles.viewfinder} />
        </View>
      )}
      {!obstacle && (
        <Txt variant="heading" centered>
          {t('scanner.aim')}
        </Txt>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.bar,
    overflow: 'hidden',
  },
  viewfinder: {
    width: 250,
    height: 150,
    borderRadius: RADIUS.card,
    borderWidth: 3,
    borderColor: PALETTES.dark.selected,
  },
});
