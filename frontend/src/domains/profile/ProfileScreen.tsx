import { router } from "expo-router";
import type { ReactNode } from "react";
import { WhenLoaded } from "@/components/Awaiting";
import { ItemRow } from "@/components/ItemRow";
import { Page, PageBody } from "@/components/Page";
import { RowsPanel } from "@/components/Panel";
import { SectionLabel } from "@/components/Words";
import { measure } from "@/theme/scales";
import { DeletionRow, SignOutEverywhereRow, SignOutRow } from "./AccountRows";
import { CompanyPanel } from "./CompanyPanel";
import { AppearanceRow, MailUpdatesRow } from "./SettingRows";
import { useAccount } from "./useAccount";

export function ProfileScreen(): ReactNode {
  const account = useAccount();
  return (
    <Page kind="tab" title="Profile" live={account}>
      <PageBody underHeading={{ maxWidth: measure.reading }}>
        <WhenLoaded live={account} outline={["card"]}>
          {(data) => <CompanyPanel account={data} />}
        </WhenLoaded>

        <SectionLabel>Reports</SectionLabel>
        <RowsPanel>
          <ItemRow
            icon="document-text-outline"
            title="Stock statement"
            chevron
            onPress={() => router.push("/statement")}
          />
        </RowsPanel>

        <SectionLabel>Settings</SectionLabel>
        <RowsPanel>
          <MailUpdatesRow preference={account.data?.mailPreference} />
          <AppearanceRow />
          <ItemRow
            icon="key-outline"
            title="Change password"
            chevron
            onPress={() => router.push("/change-password")}
          />
        </RowsPanel>

        <SectionLabel>Account</SectionLabel>
        <RowsPanel>
          <SignOutRow />
          <SignOutEverywhereRow />
          <DeletionRow openRequest={account.data?.deletionRequest} />
        </RowsPanel>
      </PageBody>
    </Page>
  );
}
