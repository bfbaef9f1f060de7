import { FILE_TYPES, type FileFormat } from "@lotbay/contract";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useAction } from "@/hooks/useAction";
import type { SheetState } from "@/hooks/useSheet";
import { sharing } from "@/platform/sharing";
import { useUserApi } from "@/services/apiContext";
import { useIsReachable } from "@/store/connection";
import { Column } from "./Box";
import type { Glyph } from "./Icon";
import { ItemRow } from "./ItemRow";
import type { PageAction } from "./Page";
import { Divided } from "./Panel";
import { Sheet, SheetBody } from "./Sheet";
import { Words } from "./Words";
import { WriteTrouble } from "./WriteButton";

const FORMATS: Record<FileFormat, { title: string; caption: string; icon: Glyph }> = {
  xlsx: {
    title: "Excel (XLSX)",
    caption: "Keeps lot numbers, figures and dates as they are",
    icon: "grid-outline",
  },
  csv: { title: "CSV", caption: "For loading into another system", icon: "list-outline" },
  pdf: {
    title: "PDF",
    caption: "For printing, or for the accountant",
    icon: "document-text-outline",
  },
};

interface ExportSheetProps extends SheetState {
  title: string;
  route: "batches" | "requests" | "statement";
  query: object;
  /** Without its ending. */
  fileName: string;
}

export function exportAction(onPress: () => void): PageAction {
  return { label: "Export", icon: "download-outline", onPress };
}

function FormatChoice({ route, query, fileName, onClose }: ExportSheetProps): ReactNode {
  const api = useUserApi();
  const isReachable = useIsReachable();
  const [progress, setProgress] = useState<number>();
  const formats: FileFormat[] = route === "statement" ? ["pdf", "xlsx", "csv"] : ["xlsx", "csv"];

  const save = useAction(async (format: FileFormat) => {
    setProgress(undefined);
    const bytes = await api.download(`${route}.${format}`, query, setProgress);
    await sharing.handOverFile(`${fileName}.${format}`, FILE_TYPES[format], bytes);
    onClose();
  });

  return (
    <SheetBody>
      <View>
        <Divided>
          {formats.map((format) => (
            <ItemRow
              key={format}
              {...FORMATS[format]}
              disabled={!isReachable || save.isBusy}
              onPress={() => save.run(format)}
            />
          ))}
        </Divided>
      </View>
      {save.isBusy && (
        <Column gap="sm">
          <Words role="status" ink="quiet">
            {progress === undefined
              ? "Preparing the file…"
              : `Downloading, ${Math.round(progress * 100)}%`}
          </Words>
          <View aria-hidden style={styles.bar}>
            <ProgressBar indeterminate={progress === undefined} progress={progress} />
          </View>
        </Column>
      )}
      <WriteTrouble failure={save.failure} />
    </SheetBody>
  );
}

export function ExportSheet(props: ExportSheetProps): ReactNode {
  return (
    <Sheet title={props.title} isOpen={props.isOpen} onClose={props.onClose}>
      <FormatChoice {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ bar: { height: 4 } });
