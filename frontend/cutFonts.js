const { existsSync } = require("node:fs");
const { mkdir, readFile, writeFile } = require("node:fs/promises");
const { join } = require("node:path");
const subsetFont = require("subset-font");

const WEIGHTS = ["400Regular", "500Medium", "600SemiBold", "700Bold"];

// European and Vietnamese Latin, Greek, Cyrillic, punctuation and currency signs.
// The system's font sets anything else. After a change here, delete assets/fonts.
const KEPT =
  /[ -\u017f\u01a0-\u01b0\u0218-\u021b\u0386-\u045f\u1ea0-\u1ef9\u2000-\u205f\u20a0-\u20bf\u2212]/;

/** Cuts Inter to under half its size for the phone app, into assets/fonts, unless that is done. */
module.exports = async function cutFonts() {
  const folder = join(__dirname, "assets/fonts");
  const characters = Array.from({ length: 0x2300 }, (_, code) => String.fromCharCode(code)).filter(
    (one) => KEPT.test(one)
  );
  await mkdir(folder, { recursive: true });
  for (const weight of WEIGHTS) {
    const name = `Inter_${weight}.ttf`;
    if (existsSync(join(folder, name))) continue;
    const whole = await readFile(require.resolve(`@expo-google-fonts/inter/${weight}/${name}`));
    await writeFile(
      join(folder, name),
      await subsetFont(whole, characters.join(""), { targetFormat: "sfnt" })
    );
  }
};
