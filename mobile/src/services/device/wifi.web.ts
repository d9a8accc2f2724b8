import type { Unsubscribe } from '../../utils/emitter';
import { watchNetwork } from './network';

type Connection = EventTarget & { type?: string; saveData?: boolean };

export function watchWifi(onChange: (isOnWifi: boolean) => void): Unsubscribe {
  const { connection } = navigator as { connection?: Connection };

  function tell(): void {
    // Desktop browsers name no type. Nor does Safari on an iPhone, which may well be on mobile data.
    const isUnmetered = connection
      ? !connection.saveData && ['wifi', 'ethernet', undefined].includes(connection.type)
      : !matchMedia('(pointer: coarse)').matches;
    onChange(navigator.onLine && isUnmetered);
  }

  connection?.addEventListener('change', tell);
  const stop = watchNetwork(tell);
  return () => {
    connection?.removeEventListener('change', tell);
    stop();
  };
}
