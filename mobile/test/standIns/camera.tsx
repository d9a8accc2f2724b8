import { createPermissionHook } from 'expo';
import { useEffect } from 'react';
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

export function CameraView(props) {
  useEffect(() => {
    // Only iOS has the `active` property.
    phone.camera = Platform.OS === 'ios' && props.active === false ? null : props;
    return () => void (phone.camera = null);
  });
  useEffect(() => {
    phone.cameraMounts++;
    phone.camera?.onCameraReady?.();
  }, []);
  return <View testID="camera" style={props.style} />;
}
