import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

const useMotionSetting = create(() => ({ isAllowed: true }));
const follow = (isReduced: boolean): void => useMotionSetting.setState({ isAllowed: !isReduced });

void AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener("reduceMotionChanged", follow);

/** False when the system asks for reduced motion. */
export function useMotion(): boolean {
  return useMotionSetting((setting) => setting.isAllowed);
}
