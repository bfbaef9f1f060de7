import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from "expo-haptics";
import { inBrowser } from "./window";

const FEELS = {
  step: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** A light tap for steps and picks, and a pattern for outcomes. A device without haptics stays still. */
export function feel(kind: keyof typeof FEELS): void {
  if (!inBrowser) FEELS[kind]().catch(() => undefined);
}
