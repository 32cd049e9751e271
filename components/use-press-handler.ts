import { useRef, useState } from 'react';

import { showFailureToast } from './toast';

export type PressAction = () => unknown;

/**
 * Runs `action` once at a time: while its promise is pending, further presses are ignored.
 * A rejection is shown as a toast.
 */
export function usePressHandler(action: PressAction): {
  isPending: boolean;
  handlePress: () => void;
} {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the state update is rendered.
  const isPendingRef = useRef(false);

  const handlePress = (): void => {
    if (isPendingRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsPending(true);
    void result.catch(showFailureToast).finally(() => {
      isPendingRef.current = false;
      setIsPending(false);
    });
  };

  return { isPending, handlePress };
}
