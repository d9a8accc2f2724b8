import { type ReactElement, type ReactNode, useState } from 'react';

import { Page } from '../../components/Page';
import { useCameraAccess, useRecordScan } from '../../hooks/scanning';
import { ThemeContext, themeFor, useTheme } from '../../theme';
import { CameraBackdrop } from './CameraBackdrop';
import { CameraUnavailable } from './CameraUnavailable';
import { CodeField } from './CodeField';

interface Props {
  header: ReactNode;
  /** After the beep, for a code that was read or typed. */
  onScan: (barcode: string) => void;
  /** While the shopper has a question to answer. */
  isPaused?: boolean;
  /** Shown above the code field. */
  children?: ReactNode;
}

/** The camera, with a code field that works whatever the camera does. */
export function ScanningPage({ header, onScan, isPaused = false, children }: Props): ReactElement {
  const theme = useTheme();
  const recordScan = useRecordScan();
  const permitted = useCameraAccess();
  const [isTorchOn, setTorchOn] = useState(false);
  const [hasFailed, setFailed] = useState(false);

  const access = hasFailed ? 'broken' : permitted;
  const hasCamera = access === 'granted' || access === 'checking';

  function scan(barcode: string): void {
    recordScan(barcode);
    onScan(barcode);
  }

  const backdrop = hasCamera && (
    <CameraBackdrop
      isAllowed={access === 'granted'}
      isPaused={isPaused}
      isTorchOn={isTorchOn}
      onScan={scan}
      onFailure={() => setFailed(true)}
      onStop={() => setTorchOn(false)}
    />
  );
  const footer = (
    <>
      {children}
      <CodeField
        onCode={scan}
        torch={access === 'granted' ? { isOn: isTorchOn, set: setTorchOn } : undefined}
      />
    </>
  );

  return (
    // A camera's picture is dark under its shade, whatever the theme.
    <ThemeContext value={hasCamera ? themeFor('dark', theme.hand) : theme}>
      <Page backdrop={backdrop} header={header} footer={footer}>
        {!hasCamera && <CameraUnavailable access={access} onRetry={() => setFailed(false)} />}
      </Page>
    </ThemeContext>
  );
}
