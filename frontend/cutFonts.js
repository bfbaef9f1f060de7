const { existsSync } = require("node:fs");
const { mkdir, readFile, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const iconCodes = require("@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json");
const subsetFont = require("subset-font");

const FOLDER = join(__dirname, "assets/fonts");
const WEIGHTS = ["400Regular", "500Medium", "600SemiBold", "700Bold"];

// European and Vietnamese Latin, Greek, Cyrillic, punctuation and currency signs.
// The system's font sets anything else.
const KEPT_LETTERS =
  /[ -\u017f\u01a0-\u01b0\u0218-\u021b\u0386-\u045f\u1ea0-\u1ef9\u2000-\u205f\u20a0-\u20bf\u2212]/;
// The Glyph type leaves out the same.
const UNUSED_ICONS = /^logo-|-sharp$/;

async function cut(source, characters, name, targetFormat) {
  if (existsSync(join(FOLDER, name))) return;
  const whole = await readFile(require.resolve(source));
  await writeFile(
    join(FOLDER, name),
    await subsetFont(whole, characters.join(""), { targetFormat })
  );
}

/**
 * Cuts Inter for phones and the icons for browsers to under half their size, into assets/fonts,
 * unless that is done. After a change here, delete that folder.
 */
module.exports = async function cutFonts() {
  await mkdir(FOLDER, { recursive: true });
  const letters = Array.from({ length: 0x2300 }, (_, code) => String.fromCharCode(code)).filter(
    (one) => KEPT_LETTERS.test(one)
  );
  for (const weight of WEIGHTS) {
    const name = `Inter_${weight}.ttf`;
    await cut(`@expo-google-fonts/inter/${weight}/${name}`, letters, name, "sfnt");
  }
  const icons = Object.entries(iconCodes)
    .filter(([name]) => !UNUSED_ICONS.test(name))
    .map(([, code]) => String.fromCodePoint(code));
  await cut(
    "@react-native-vector-icons/ionicons/fonts/Ionicons.ttf",
    icons,
    "Ionicons.woff2",
    "woff2"
  );
};
