export const FILE_TYPES = {
  xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  csv: "text/csv",
  pdf: "application/pdf",
} as const;

export type FileFormat = keyof typeof FILE_TYPES;
export type SheetFormat = Exclude<FileFormat, "pdf">;
