import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import { Snackbar } from '@/components/base/Snackbar';
import { useRuntime } from '@/hooks/useRuntime';
import { useSettings } from '@/hooks/useSettings';

const DISMISS_TIMEOUT_MS = 6000;
/** Above the tab bar's raised button, or a one-button footer. */
const DEFAULT_OFFSET = 88;
/** Above onboarding's two-button footer. */
const ONBOARDING_OFFSET = 132;

export function SnackHost(): ReactElement | null {
  const { snack, dismiss } = useStore(useRuntime().snacks);
  const bottomOffset = useSettings().onboarded ? DEFAULT_OFFSET : ONBOARDING_OFFSET;

  useEffect(() => {
    if (!snack) return;
    AccessibilityInfo.announceForAccessibility(snack.message);
    const timer = setTimeout(dismiss, DISMISS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [snack, dismiss]);

  if (!snack) return null;
  const { message, action } = snack;
  const onPress = (): void => {
    dismiss();
    action?.run();
  };
  return (
    <Snackbar
      message={message}
      bottomOffset={bottomOffset}
      action={action && { label: action.label, onPress }}
    />
  );
}
