import { type ReactElement, type ReactNode, useState } from 'react';

import { Page } from '../../components/Page';
import { useCameraAccess, useScanRecorder } from '../../hooks/scanning';
import { ThemeContext, themeFor, useTheme } from '../../theme';
import type { PackCode } from '../../utils/packCode';
import { CameraBackdrop } from './CameraBackdrop';
import { CameraUnavailable } from './CameraUnavailable';
import { CodeField } from './CodeField';
import { CLOSE_UP_ZOOM, ZoomSwitch } from './ZoomSwitch';

interface Props {
  header: ReactNode;
  /** After the beep, for a code that was read or typed. */
  onScan: (pack: PackCode) => void;
  /** The same scan again, now with the lot from the pack's second code. */
  onScanCompleted?: (pack: PackCode) => void;
  /** With this, the field also takes a name. */
  onName?: () => void;
  /** While the shopper has a question to answer. */
  isPaused?: boolean;
  /** Shown above the code field. */
  children?: ReactNode;
}

/** The camera, with a code field that works whatever the camera does. */
export function ScanningPage({
  header,
  onScan,
  onScanCompleted,
  onName,
  isPaused = false,
  children,
}: Props): ReactElement {
  const theme = useTheme();
  const { recordScan, recordLot } = useScanRecorder();
  const permitted = useCameraAccess();
  const [isTorchOn, setTorchOn] = useState(false);
  const [isZoomed, setZoomed] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  const access = hasFailed ? 'broken' : permitted;
  const hasCamera = access === 'granted' || access === 'checking';

  function scan(code: PackCode): void {
    recordScan(code);
    onScan(code);
  }

  function completeScan(code: PackCode): void {
    recordLot(code);
    onScanCompleted?.(code);
  }

  const backdrop = hasCamera && (
    <CameraBackdrop
      isAllowed={access === 'granted'}
      isPaused={isPaused}
      isTorchOn={isTorchOn}
      zoom={isZoomed ? CLOSE_UP_ZOOM : 0}
      onScan={scan}
      onScanCompleted={completeScan}
      onFailure={() => setFailed(true)}
      onStop={() => setTorchOn(false)}
    />
  );
  const footer = (
    <>
      {access === 'granted' && CLOSE_UP_ZOOM > 0 && <ZoomSwitch isOn={isZoomed} onChange={setZoomed} />}
      {children}
      <CodeField
        onCode={scan}
        onName={onName}
        torch={access === 'granted' ? { isOn: isTorchOn, set: setTorchOn } : undefined}
      />
    </>
  );

  return (
    // The overlay on the camera is always dark, so the light theme's text would be unreadable on it.
    <ThemeContext value={hasCamera ? themeFor('dark', theme.hand) : theme}>
      <Page backdrop={backdrop} header={header} footer={footer}>
        {!hasCamera && <CameraUnavailable access={access} onRetry={() => setFailed(false)} />}
      </Page>
    </ThemeContext>
  );
}
