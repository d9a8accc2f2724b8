import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useIsInFront } from '../../hooks/appServices';
import { createScanFilter } from '../../utils/scanFilter';
import { LiveCamera, type LiveCameraProps } from './LiveCamera';
import { Viewfinder } from './Viewfinder';

interface Props extends Omit<LiveCameraProps, 'filter'> {
  isAllowed: boolean;
}

/** Runs the camera only while its screen is in front. */
export function CameraBackdrop({ isAllowed, ...camera }: Props): ReactElement {
  const isFocused = useIsFocused();
  const isLive = useIsInFront() && isFocused && isAllowed;
  // It outlives the camera, so that a code still in view on return is not scanned again.
  const [filter] = useState(createScanFilter);

  return (
    <>
      {isLive && <LiveCamera {...camera} filter={filter} />}
      <Viewfinder isSweeping={isLive && !camera.isPaused} />
    </>
  );
}
