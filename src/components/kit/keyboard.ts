import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** Closes a keyboard that is open on mount. A modal would appear behind it, and gets no event for it. */
export function useKeyboardDismissal(): void {
  useEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);
}

export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => setHeight(endCoordinates.height)),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return height;
}
