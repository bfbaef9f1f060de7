import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Sheet, SheetBody } from "@/components/Sheet";
import { Words } from "@/components/Words";
import { holdPage } from "@/platform/window";
import { goBack } from "@/routing/navigation";

/** Asks before a half-filled form is left, whichever way the user leaves. */
export function LeaveGuard({ isOn }: { isOn: boolean }): ReactNode {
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
  useEffect(() => void (leaving?.isConfirmed && leaving.go()), [leaving]);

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
              onPress={() => leaving && setLeaving({ ...leaving, isConfirmed: true })}
            />
          </>
        }
      >
        <Words ink="quiet">What you have entered will be lost.</Words>
      </SheetBody>
    </Sheet>
  );
}
