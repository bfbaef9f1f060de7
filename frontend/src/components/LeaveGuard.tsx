import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { holdPage } from "@/platform/window";
import { goBack } from "@/routing/navigation";
import { ActionButton } from "./ActionButton";
import { Sheet, SheetBody } from "./Sheet";
import { Words } from "./Words";

interface LeaveGuardProps {
  isOn: boolean;
  title: string;
  text?: string;
  leaveLabel?: string;
}

/** Asks before a half-filled form is left, whichever way the user leaves. */
export function LeaveGuard({
  isOn,
  title,
  text = "What you have entered will be lost.",
  leaveLabel = "Discard",
}: LeaveGuardProps): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<{ go(): void; isConfirmed?: boolean }>();
  const stay = (): void => setLeaving(undefined);
  const isGuarding = isOn && !leaving?.isConfirmed;

  usePreventRemove(isGuarding, ({ data }) =>
    setLeaving({ go: () => navigation.dispatch(data.action) })
  );
  useEffect(
    () => (isGuarding ? holdPage(() => setLeaving({ go: goBack })) : undefined),
    [isGuarding]
  );
  // iOS can freeze when a sheet is up during a screen's transition. So there is no swipe back
  // while guarding, and the screen leaves only once the sheet has gone.
  useEffect(() => navigation.setOptions({ gestureEnabled: !isGuarding }), [navigation, isGuarding]);

  return (
    <Sheet
      title={title}
      isOpen={isGuarding && leaving !== undefined}
      onClose={stay}
      onGone={() => leaving?.isConfirmed && leaving.go()}
    >
      <SheetBody
        buttons={
          <>
            <ActionButton grow look="outlined" label="Keep editing" onPress={stay} />
            <ActionButton
              grow
              danger
              label={leaveLabel}
              onPress={() => leaving && setLeaving({ ...leaving, isConfirmed: true })}
            />
          </>
        }
      >
        <Words ink="quiet">{text}</Words>
      </SheetBody>
    </Sheet>
  );
}
