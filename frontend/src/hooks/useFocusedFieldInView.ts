import { useRef, type RefObject } from "react";
import { TextInput, type ScrollView, type ScrollViewProps, type View } from "react-native";
import { inBrowser } from "@/platform/window";
import { space } from "@/theme/scales";

/**
 * Props for a ScrollView. When the keyboard shrinks it, it scrolls the field being typed in back
 * into view, as a browser does by itself.
 */
export function useFocusedFieldInView(): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const view = useRef({ offset: 0, height: 0 });

  return {
    ref,
    innerViewRef: content as RefObject<View>,
    keyboardShouldPersistTaps: "handled",
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (view.current.offset = nativeEvent.contentOffset.y),
    onLayout({ nativeEvent: { layout } }) {
      const hasShrunk = layout.height < view.current.height;
      view.current.height = layout.height;
      if (inBrowser || !hasShrunk || !content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const needed = top + height + space.xxl - layout.height;
          if (needed > view.current.offset) ref.current?.scrollTo({ y: needed });
        }
      );
    },
  };
}
