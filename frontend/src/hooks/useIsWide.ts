import { useWindowDimensions } from "react-native";
import { measure } from "@/theme/scales";

export function useIsWide(): boolean {
  return useWindowDimensions().width >= measure.wide;
}
