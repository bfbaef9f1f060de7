import { setStringAsync } from "expo-clipboard";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

interface Sharing {
  /** Opens the share sheet on a phone, and downloads in a browser. */
  handOverFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void>;
  handOverText(text: string): Promise<"shared" | "copied">;
  /** Removes the copies that were made for the share sheet. */
  discardFiles(): void;
}

const sharedFolder = (): Directory => new Directory(Paths.cache, "exports");

export const sharing = Platform.select<Sharing>({
  web: {
    async handOverFile(name, mimeType, bytes) {
      const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), 60_000);
    },
    async handOverText(text) {
      await setStringAsync(text);
      return "copied";
    },
    discardFiles: () => undefined,
  },
  default: {
    async handOverFile(name, mimeType, bytes) {
      const file = new File(sharedFolder(), name);
      file.create({ intermediates: true, overwrite: true });
      file.write(new Uint8Array(bytes));
      await shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    async handOverText(message) {
      await Share.share({ message });
      return "shared";
    },
    discardFiles() {
      if (sharedFolder().exists) sharedFolder().delete();
    },
  },
});
