import { useSelector } from 'react-redux';
import type { StoreState } from './store';

export { useDispatch as useStoreDispatch } from 'react-redux';

export const useStoreSelector = useSelector.withTypes<StoreState>();

export function useIsOnline(): boolean {
  return useStoreSelector(state => state.runtime.isOnline);
}
