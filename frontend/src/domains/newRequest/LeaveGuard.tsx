import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Sheet, SheetBody } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { askBeforeClosing } from "@/platform/window";

/** Asks before a half-filled form is left, whichever way the user leaves. */
export function LeaveGuard({ isOn }: { isOn: boolean }): ReactNode {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  const stay = (): void => setLeaving(undefined);

  usePreventRemove(isOn, ({ data }) => setLeaving(data.action));
  useEffect(() => (isOn ? askBeforeClosing() : undefined), [isOn]);

  return (
    <Sheet title="Discard this request?" isOpen={leaving !== undefined} onClose={stay}>
      <SheetBody
        buttons={
          <>
            <ActionButton grow look="outlined" label="Keep editing" onPress={stay} />
            <ActionButton
              grow
              danger
              label="Discard"
              onPress={() => leaving && navigation.dispatch(leaving)}
            />
          </>
        }
      >
        <Words ink="quiet">What you have entered will be lost.</Words>
      </SheetBody>
    </Sheet>
  );
}
