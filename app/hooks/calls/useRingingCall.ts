import { useEffect } from 'react';
import { useServices, useSession } from '../../context/ServicesContext';
import { runDetached } from '../../services/async';
import { createRingingCallQuery } from '../../services/calls/ringingCallQuery';
import { useLiveQuery } from '../useLiveQuery';

/** Rings in the foreground even if the call's push is late or lost. */
export function useRingingCall(): void {
  const { calls } = useServices();
  const { data: push } = useLiveQuery(createRingingCallQuery(useSession()));

  useEffect(() => {
    if (push) {
      runDetached('receiveCall', calls.receiveCall(push));
    }
  }, [calls, push]);
}
