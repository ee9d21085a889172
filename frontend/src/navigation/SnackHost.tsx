import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Snackbar } from '@/components/base/Snackbar';
import { useRuntime } from '@/hooks/useRuntime';

const SHOWN_MS = 6000;

export function SnackHost(): ReactElement | null {
  const { snack, dismiss } = useStore(useRuntime().snacks);

  useEffect(() => {
    if (!snack) return;
    AccessibilityInfo.announceForAccessibility(snack.message);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [snack, dismiss]);

  if (!snack) return null;
  const { message, action } = snack;
  const onPress = (): void => {
    dismiss();
    action?.run();
  };
  return <Snackbar message={message} action={action && { label: action.label, onPress }} />;
}
