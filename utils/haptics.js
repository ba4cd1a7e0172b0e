import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export const feelChoice = () => selectionAsync();
export const feelSuccess = () => notificationAsync(NotificationFeedbackType.Success);
export const feelWarning = () => notificationAsync(NotificationFeedbackType.Warning);
