import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';

export function useDebouncedValue<Value>(value: Value, delayMs: number): Value {
  const { clock } = useServices().ports;
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => clock.setTimer(() => setDebouncedValue(value), delayMs), [clock, value, delayMs]);
  return debouncedValue;
}
