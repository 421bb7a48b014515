import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUser } from '../account/useUser';

/** The region of numbers without a country code: that of the member's number, else the device's. */
export function usePhoneRegion(): string {
  const { device } = useServices().ports;
  // getRegion is a synchronous native call.
  const deviceRegion = useMemo(() => device.getRegion(), [device]);
  return useUser().phone_region ?? deviceRegion;
}
