import { createPermissionHook } from 'expo';
import { useEffect, useState } from 'react';
import { Platform, View } from 'react-native';

import { phone } from '../phone';
import { askPermission, readPermission } from './permissions';

export { PermissionStatus } from 'expo';

export const Camera = {
  getCameraPermissionsAsync: () => readPermission('camera'),
  requestCameraPermissionsAsync: () => askPermission('camera'),
};

export const useCameraPermissions = createPermissionHook({
  getMethod: Camera.getCameraPermissionsAsync,
  requestMethod: Camera.requestCameraPermissionsAsync,
});

/** BarcodeScannerUtils.swift: every code, and a UPC-A as an EAN-13 of 12 digits. */
const iosReads = (codes) =>
  codes.map((code) =>
    ['upc_a', 'ean13'].includes(code.type)
      ? { ...code, type: 'ean13', data: code.data.replace(/^0(?=\d{12}$)/, '') }
      : code,
  );

/** BarcodeAnalyzer.kt: only the first code. */
const androidReads = (codes) => codes.slice(0, 1).map((code) => ({ raw: code.data, ...code }));

function createNativeView() {
  const isIos = Platform.OS === 'ios';
  let props, types, isRunning, isPausedBySystem;

  function run(shouldRun) {
    if (shouldRun) phone.camera = props;
    else if (phone.camera === props) phone.camera = null;
    isRunning = shouldRun;
  }

  /** CameraView.swift restarts a camera that it stopped for the background, whatever `active` has become. */
  function followApp(state) {
    if (state === 'background') {
      isPausedBySystem ||= isRunning;
      run(false);
    } else if (isPausedBySystem) {
      isPausedBySystem = false;
      run(true);
    }
  }

  function decode(codes) {
    if (!isRunning) return;
    const wanted = codes.filter(({ type }) => types.includes(type));
    for (const read of (isIos ? iosReads : androidReads)(wanted)) props.onBarcodeScanned(read);
  }

  return {
    update(next) {
      const before = props;
      if (phone.camera === before) phone.camera = next;
      props = next;
      // ExpoCameraView.kt reads the types only when it binds the camera, which a change of `mirror` makes it do.
      const isBinding = !before || (!isIos && before.mirror !== next.mirror);
      if (isIos || isBinding) types = next.barcodeScannerSettings.barcodeTypes;
      // Only iOS has `active`.
      if (!before || before.active !== next.active) run(!isIos || next.active !== false);
      if (isBinding && isRunning) next.onCameraReady();
    },

    mount() {
      phone.cameraMounts++;
      const subscriptions = [phone.subscribe('frame', decode), phone.subscribe('lifecycle', followApp)];
      return () => {
        subscriptions.forEach(({ remove }) => remove());
        run(false);
      };
    },
  };
}

export function CameraView(props) {
  const [view] = useState(createNativeView);
  useEffect(() => view.update(props));
  useEffect(() => view.mount(), [view]);
  return <View testID="camera" style={props.style} />;
}
