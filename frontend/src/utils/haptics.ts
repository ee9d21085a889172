import * as Haptics from 'expo-haptics';

// A phone without a vibration motor rejects these calls, and that is no fault.
const ignore = (): void => undefined;

export function feelTap(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function feelSuccess(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}
