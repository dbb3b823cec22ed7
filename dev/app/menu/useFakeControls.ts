import { useCallback, useEffect, useState } from 'react';
import { useSession } from '@/stores/hooks';
import { sendControlRequest, type ControlReply, type ControlRequest } from '../../controls';
import { currentStack } from '../currentStack';

type FakeControls = {
  /** Null until the emulators answer. */
  state: ControlReply | null;
  updateFakes: (change: Omit<ControlRequest, 'userId'>) => Promise<void>;
};

export function useFakeControls(): FakeControls {
  const userId = useSession().user.id;
  const [state, setState] = useState<ControlReply | null>(null);
  const updateFakes = useCallback<FakeControls['updateFakes']>(
    (change) =>
      sendControlRequest(currentStack.functionsUrl, { ...change, userId }).then(setState, () => setState(null)),
    [userId],
  );
  useEffect(() => void updateFakes({}), [updateFakes]);
  return { state, updateFakes };
}
