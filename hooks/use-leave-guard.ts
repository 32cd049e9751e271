import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

interface LeaveGuard {
  /** True from an attempt to leave until `confirmLeave` or `cancelLeave`. */
  isAsking: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** While `isEnabled`, holds back every way of leaving the screen, gestures and Android's Back too. */
export function useLeaveGuard(isEnabled: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled, ({ data }) => setHeldAction(data.action));
  return {
    isAsking: heldAction !== null,
    confirmLeave: () => {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelLeave: () => setHeldAction(null),
  };
}
