import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

type CancellableTask = {
  /** Runs `task` unless one is running. `signal` aborts on `cancelTask` and when the user leaves the screen. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
};

export function useCancellableTask(): CancellableTask {
  const navigation = useNavigation();
  const controllerRef = useRef<AbortController | null>(null);

  const cancelTask = useCallback(() => {
    controllerRef.current?.abort();
    controllerRef.current = null;
  }, []);

  const runTask = useCallback<CancellableTask['runTask']>(async (task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      await task(controller.signal);
    } finally {
      if (controllerRef.current === controller) controllerRef.current = null;
    }
  }, []);

  useEffect(() => {
    const unsubscribe = navigation.addListener('blur', cancelTask);
    return () => {
      unsubscribe();
      cancelTask();
    };
  }, [cancelTask, navigation]);

  return { runTask, cancelTask };
}
