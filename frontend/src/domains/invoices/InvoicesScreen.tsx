import type { Invoice } from "@lotbay/contract";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Column, Row } from "@/components/Box";
import { ChipRow, ChoiceChip } from "@/components/ChoiceChip";
import { LeadFigure } from "@/components/FigureStrip";
import { GradientTile } from "@/components/GradientTile";
import { ItemRow } from "@/components/ItemRow";
import { byId, LongList, type EntryProps } from "@/components/LongList";
import { Page } from "@/components/Page";
import { Panel } from "@/components/Panel";
import { Pill } from "@/components/Pill";
import { Words } from "@/components/Words";
import { useAccount } from "@/domains/profile/useAccount";
import { useLiveList } from "@/hooks/useLiveQuery";
import { useUserApi } from "@/services/apiContext";
import { showDay, showMoney } from "@/services/wording";
import { changeFilter, useListFilters } from "@/store/filters";

const CHOICES = [
  { label: "All", paid: undefined, whenEmpty: "No invoices yet." },
  { label: "Unpaid", paid: "false", whenEmpty: "Nothing is unpaid." },
  { label: "Paid", paid: "true", whenEmpty: "No invoice is paid yet." },
] as const;

function InvoiceEntry({ item }: EntryProps<Invoice>): ReactNode {
  return (
    <ItemRow
      icon="receipt-outline"
      tone={item.paid ? "quiet" : "warning"}
      title={item.number}
      caption={`Issued ${showDay(item.issuedAt)}`}
      aside={
        <Column gap="xs" style={styles.amount}>
          <Words weight="bold" tabular>
            {showMoney(item.amount, item.currency)}
          </Words>
          {item.paid ? (
            <Pill tone="success" label="Paid" />
          ) : (
            <Pill tone="warning" label="Unpaid" />
          )}
        </Column>
      }
    />
  );
}

export function InvoicesScreen(): ReactNode {
  const { listInvoices } = useUserApi();
  const { paid } = useListFilters((filters) => filters.invoices);
  const list = useLiveList("invoices", listInvoices, { paid });
  // From the whole list, so that the total stays in place while a filter loads.
  const summary = useLiveList("invoices", listInvoices, {}).data;
  const clear = {
    label: "Clear filters",
    onPress: () => changeFilter("invoices", { paid: undefined }),
  };

  return (
    <Page kind="section" title="Invoices" subtitle={useAccount().data?.warehouseName} live={list}>
      <LongList
        look="rows"
        list={list}
        idOf={byId}
        Entry={InvoiceEntry}
        header={
          <>
            {summary && (
              <Panel>
                <Row wrap>
                  <GradientTile gradient="dusk" size={48} content={{ icon: "receipt" }} />
                  <LeadFigure
                    value={showMoney(summary.unpaidTotal, summary.currency)}
                    label="unpaid in all"
                  />
                </Row>
              </Panel>
            )}
            <ChipRow label="Which invoices">
              {CHOICES.map((choice) => (
                <ChoiceChip
                  key={choice.label}
                  label={choice.label}
                  selected={choice.paid === paid}
                  onPress={() => changeFilter("invoices", { paid: choice.paid })}
                />
              ))}
            </ChipRow>
          </>
        }
        whenEmpty={{
          icon: "receipt-outline",
          title: (CHOICES.find((choice) => choice.paid === paid) ?? CHOICES[0]).whenEmpty,
          ...(paid ? { step: clear } : { text: "They show here once your warehouse issues them." }),
        }}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ amount: { alignItems: "flex-end", maxWidth: "100%" } });
