import type { PropsWithChildren, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from "react-native";
import { ReactNativeModal } from "react-native-modal";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useFocusedFieldInView } from "@/hooks/useFocusedFieldInView";
import { useMotion } from "@/hooks/useMotion";
import type { SheetState } from "@/hooks/useSheet";
import { keyboardScrolling } from "@/platform/keyboard";
import { inBrowser } from "@/platform/window";
import { paletteStyles } from "@/theme/palette";
import { corner, measure, space } from "@/theme/scales";
import { GlyphButton } from "./ActionButton";
import { Row } from "./Box";
import { Words } from "./Words";

interface SheetProps extends SheetState, PropsWithChildren {
  title: string;
  /** Takes all the height it may, as a list needs. */
  tall?: boolean;
  /** Called once it is wholly off the screen. */
  onGone?(): void;
}

/**
 * A sheet from the bottom on a phone, and a dialog on a larger screen. Android's back button and
 * Escape close it. This is the only user of react-native-modal, so it can be replaced in one place.
 */
export function Sheet({ isOpen, onClose, onGone, title, tall, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const isDialog = width >= measure.reading;
  const duration = useMotion() ? 200 : 1;

  return (
    <ReactNativeModal
      isVisible={isOpen}
      aria-label={title}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
      }
      onBackButtonPress={onClose}
      {...(onGone &&
        Platform.select({ ios: { onDismiss: onGone }, default: { onModalHide: onGone } }))}
      animationIn={isDialog ? "fadeIn" : "slideInUp"}
      animationOut={isDialog ? "fadeOut" : "slideOutDown"}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropOpacity={0.55}
      useNativeDriverForBackdrop={!inBrowser}
      deviceWidth={width}
      deviceHeight={height + top + bottom}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, isDialog && styles.centred, { paddingTop: top + space.xl }]}
      >
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            tall && styles.tall,
            isDialog ? styles.dialog : { paddingBottom: bottom },
          ]}
        >
          <Row spread style={styles.heading}>
            <Words
              role="heading"
              aria-level={2}
              size={20}
              weight="semibold"
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Words>
            <GlyphButton label="Close" icon="close" ink="quiet" onPress={onClose} />
          </Row>
          {children}
        </View>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}

/** A sheet's content, which scrolls, above its buttons, which do not. */
export function SheetBody({
  children,
  buttons,
}: PropsWithChildren<{ buttons?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <ScrollView
        {...useFocusedFieldInView()}
        {...keyboardScrolling}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {buttons && (
        <Row wrap style={styles.buttons}>
          {buttons}
        </Row>
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  modal: { margin: 0 },
  backdrop: { flex: 1, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  centred: { justifyContent: "center", alignItems: "center" },
  sheet: {
    flexShrink: 1,
    width: "100%",
    overflow: "hidden",
    backgroundColor: palette.card,
    borderTopLeftRadius: corner.figure,
    borderTopRightRadius: corner.figure,
  },
  tall: { flex: 1, maxHeight: 760 },
  dialog: {
    maxWidth: 480,
    marginBottom: space.xl,
    borderRadius: corner.figure,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md },
  body: {
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg,
    gap: space.md,
  },
  buttons: { paddingHorizontal: space.lg, paddingBottom: space.lg },
}));
