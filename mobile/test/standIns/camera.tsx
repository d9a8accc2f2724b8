import { createPermissionHook } from 'expo';
import { useEffect } from 'react';
import { View } from 'react-native';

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
    phone.camera = props;
    return () => void (phone.camera = null);
  });
  useEffect(() => void phone.camera.onCameraReady?.(), []);
  return <View testID="camera" style={props.style} />;
}
