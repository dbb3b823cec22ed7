import { useEffect, useState } from 'react';
import { useServices } from '@/stores/hooks';

/** For notices only: the value can be stale, so it must not prevent a request. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
