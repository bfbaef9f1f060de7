import type { MailPreference } from "@lotbay/contract";
import { useQueryClient } from "@tanstack/react-query";
import type { PropsWithChildren, ReactNode } from "react";
import { Column } from "@/components/Box";
import type { Glyph } from "@/components/Icon";
import { ItemRow } from "@/components/ItemRow";
import { Sheet, SheetBody } from "@/components/Sheet";
import { TickRow } from "@/components/TickRow";
import { Words } from "@/components/Words";
import { WriteTrouble } from "@/components/WriteButton";
import { useAction } from "@/hooks/useAction";
import { useSheet } from "@/hooks/useSheet";
import { useUserApi } from "@/services/apiContext";
import { useAppearanceChoice, type AppearanceChoice } from "@/store/appearance";
import { useIsReachable } from "@/store/connection";
import { ACCOUNT_KEY } from "./useAccount";

type Choices<Value extends string> = { value: Value; label: string; caption: string }[];

interface ChoiceRowProps<Value extends string> extends PropsWithChildren {
  title: string;
  icon: Glyph;
  choices: Choices<Value>;
  chosen?: Value;
  disabled?: boolean;
  onChoose(value: Value, close: () => void): void;
}

function ChoiceRow<Value extends string>({
  title,
  icon,
  choices,
  chosen,
  disabled,
  onChoose,
  children,
}: ChoiceRowProps<Value>): ReactNode {
  const [sheet, open] = useSheet();
  const current = <Words ink="quiet">{choices.find(({ value }) => value === chosen)?.label}</Words>;
  return (
    <>
      <ItemRow icon={icon} title={title} aside={current} chevron onPress={open} />
      <Sheet {...sheet} title={title}>
        <SheetBody>
          <Column gap="md" role="radiogroup" aria-label={title}>
            {choices.map(({ value, ...choice }) => (
              <TickRow
                key={value}
                {...choice}
                role="radio"
                checked={value === chosen}
                disabled={disabled}
                onPress={() => onChoose(value, sheet.onClose)}
              />
            ))}
          </Column>
          {children}
        </SheetBody>
      </Sheet>
    </>
  );
}

const MAIL_CHOICES: Choices<MailPreference> = [
  { value: "all", label: "All", caption: "Whenever the warehouse acts on a request of yours" },
  {
    value: "important",
    label: "Important",
    caption: "When it is dispatched, rejected or cancelled by the warehouse",
  },
  { value: "none", label: "None", caption: "Sign-in codes are still mailed" },
];

export function MailUpdatesRow({ preference }: { preference?: MailPreference }): ReactNode {
  const api = useUserApi();
  const client = useQueryClient();
  const isReachable = useIsReachable();
  const save = useAction(async (value: MailPreference, close: () => void) => {
    client.setQueryData(ACCOUNT_KEY, await api.setMailPreference(value));
    close();
  });
  return (
    <ChoiceRow
      title="Email updates"
      icon="mail-outline"
      choices={MAIL_CHOICES}
      chosen={preference}
      disabled={!isReachable || save.isBusy}
      onChoose={save.run}
    >
      <WriteTrouble failure={save.failure} />
    </ChoiceRow>
  );
}

const APPEARANCE_CHOICES: Choices<AppearanceChoice> = [
  { value: "system", label: "System", caption: "Follows this device" },
  { value: "light", label: "Light", caption: "Always light" },
  { value: "dark", label: "Dark", caption: "Always dark" },
];

export function AppearanceRow(): ReactNode {
  return (
    <ChoiceRow
      title="Appearance"
      icon="contrast-outline"
      choices={APPEARANCE_CHOICES}
      chosen={useAppearanceChoice((state) => state.choice)}
      onChoose={(choice, close) => {
        useAppearanceChoice.setState({ choice });
        close();
      }}
    />
  );
}
