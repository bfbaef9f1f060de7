/* eslint-disable @typescript-eslint/no-require-imports -- so that each build ships only its own format */
import { Asset } from "expo-asset";
import { loadAsync } from "expo-font";
import { Platform } from "react-native";
import { FONT_FAMILIES, FONT_WEIGHTS, type TypeWeight } from "@/theme/scales";

const LATIN_EXTENDED =
  "U+0100-0130, U+0132-0151, U+0154-02BA, U+1E00-1E9F, U+20A0-20AB, U+20AD-20C0";

function declareFace(family: string, file: number, options: FontFaceDescriptors): void {
  document.fonts.add(new FontFace(family, `url("${Asset.fromModule(file).uri}")`, options));
}

/** A phone reads its fonts from the app before the first screen. A browser fetches only those it needs, and does not wait. */
export const prepareFonts: () => Promise<void> = Platform.select({
  web: async () => {
    const files: Record<TypeWeight, [latin: number, extended: number]> = {
      regular: [
        require("@fontsource/inter/files/inter-latin-400-normal.woff2"),
        require("@fontsource/inter/files/inter-latin-ext-400-normal.woff2"),
      ],
      medium: [
        require("@fontsource/inter/files/inter-latin-500-normal.woff2"),
        require("@fontsource/inter/files/inter-latin-ext-500-normal.woff2"),
      ],
      semibold: [
        require("@fontsource/inter/files/inter-latin-600-normal.woff2"),
        require("@fontsource/inter/files/inter-latin-ext-600-normal.woff2"),
      ],
      bold: [
        require("@fontsource/inter/files/inter-latin-700-normal.woff2"),
        require("@fontsource/inter/files/inter-latin-ext-700-normal.woff2"),
      ],
    };
    for (const name of Object.keys(files) as TypeWeight[]) {
      const [latin, extended] = files[name];
      const face = { display: "swap", weight: FONT_WEIGHTS[name] } as const;
      declareFace(FONT_FAMILIES[name], latin, face);
      declareFace(FONT_FAMILIES[name], extended, { ...face, unicodeRange: LATIN_EXTENDED });
    }
    declareFace("Ionicons", require("../../assets/fonts/Ionicons.woff2"), { display: "block" });
  },
  default: () =>
    loadAsync({
      Ionicons: require("@react-native-vector-icons/ionicons/fonts/Ionicons.ttf"),
      [FONT_FAMILIES.regular]: require("../../assets/fonts/Inter_400Regular.ttf"),
      [FONT_FAMILIES.medium]: require("../../assets/fonts/Inter_500Medium.ttf"),
      [FONT_FAMILIES.semibold]: require("../../assets/fonts/Inter_600SemiBold.ttf"),
      [FONT_FAMILIES.bold]: require("../../assets/fonts/Inter_700Bold.ttf"),
    }),
});
