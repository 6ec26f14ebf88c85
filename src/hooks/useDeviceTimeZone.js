import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';
import { useAccountActions } from './useAccount';

/** Reports the phone's time zone, which sets the days of the statistics and the hour of the daily summary. */
export function useDeviceTimeZone() {
  const [{ timeZone }] = useCalendars();
  const { updateAccount } = useAccountActions();

  useEffect(() => {
    if (timeZone) updateAccount({ timeZone });
  }, [timeZone, updateAccount]);
}
