import type { PropsWithChildren, ReactNode } from "react";
import type { Action } from "@/hooks/useAction";
import type { SheetState } from "@/hooks/useSheet";
import { ActionButton } from "./ActionButton";
import { Sheet, SheetBody } from "./Sheet";
import { Words } from "./Words";
import { WriteButton, WriteTrouble } from "./WriteButton";

interface ConfirmSheetProps extends SheetState, PropsWithChildren {
  title: string;
  text: string;
  confirmLabel: string;
  keepLabel: string;
  action: Action;
}

/** Asks before a write that cannot be undone. */
export function ConfirmSheet({
  text,
  confirmLabel,
  keepLabel,
  action,
  children,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  return (
    <Sheet {...sheet}>
      <SheetBody
        buttons={
          <>
            <ActionButton grow look="outlined" label={keepLabel} onPress={sheet.onClose} />
            <WriteButton grow danger label={confirmLabel} action={action} />
          </>
        }
      >
        <Words ink="quiet">{text}</Words>
        {children}
        <WriteTrouble failure={action.failure} />
      </SheetBody>
    </Sheet>
  );
}
