import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { Haptics } from './DeviceServices';

// Many tablets have no vibration motor, and missing feedback must not fail a save.
const ignoreError = () => undefined;

export const nativeHaptics: Haptics = {
  notifySuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
  notifyError: () => void notificationAsync(NotificationFeedbackType.Error).catch(ignoreError),
  notifySelection: () => void selectionAsync().catch(ignoreError),
};
