import { useServices } from '../../context/ServicesContext';
import { useUser } from '../account/useUser';

/** The region of numbers without a country code: that of the member's number, else the device's. */
export function usePhoneRegion(): string {
  const { device } = useServices().ports;
  return useUser().phone_region ?? device.getRegion();
}
