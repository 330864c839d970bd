import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

// These follow the system's touch-feedback setting. Both effects exist since before Android 8.

export function playSelectHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
}

export function playDropHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
}
