import type { FileFormat } from "@lotbay/contract";
import type { DocumentWriter, ExportDocument } from "./document";

// Loaded on first use: the workbook and PDF libraries would slow every start.
const WRITERS: Record<FileFormat, () => Promise<{ writeDocument: DocumentWriter }>> = {
  csv: () => import("./csv"),
  xlsx: () => import("./xlsx"),
  pdf: () => import("./pdf"),
};

export async function saveDocument(
  document: ExportDocument,
  format: FileFormat,
  path: string
): Promise<void> {
  const { writeDocument } = await WRITERS[format]();
  await writeDocument(document, path);
}
