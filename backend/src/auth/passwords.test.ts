import { newPasswordField } from "@lotbay/contract/schemas";
import { expect, test } from "vitest";
import { hashChosenPassword, passwordMatches } from "./passwords";

const choose = (password) =>
  hashChosenPassword(newPasswordField.parse(password), "priya.nair@hf.example", "password", [
    "Harbour Foods",
    "Northgate Cold Store",
  ]);

test.each([
  "password1234",
  "PasswordPassword",
  "password password",
  "2027 Sunshine!!",
  "qwertyuiopasdfgh",
  "1qaz2wsx3edc4rfv",
  "abcdefghijklmnop",
  "1234567890123456",
  "9876543210987",
  "aaaaaaaaaaaa",
  "            ",
  "lotbay123456",
  "priya.nair@hf.example",
  "PriyaNair1990",
  "Harbour-Foods 2027!",
  "northgate lotbay",
])("%j is refused as too common", async (password) => {
  await expect(choose(password)).rejects.toMatchObject({
    problem: {
      status: 400,
      errors: [{ field: "password", message: expect.stringContaining("too common") }],
    },
  });
});

test.each([
  "correct horse battery staple",
  "gulls over the harbour",
  "730194628503",
  "倉庫の鍵は青い箱の中にある",
  "📦🚚🧊🍚🥛🌽🫛🧀🥚🍋🥭🍇",
  " spaces stay where typed ",
])("%j is accepted, and only as typed", async (password) => {
  const hash = await choose(password);
  expect(await passwordMatches(hash, password)).toBe(true);
  expect(await passwordMatches(hash, [...password].slice(0, -1).join(""))).toBe(false);
});

test("all 128 characters count, and so does their case", async () => {
  const password = "a quiet loading bay".padEnd(128, "x");
  const hash = await choose(password);
  expect(await passwordMatches(hash, password.replace(/x$/, "X"))).toBe(false);
  expect(newPasswordField.safeParse(`${password}x`).success).toBe(false);
});

test("an accent matches however the keyboard composes it", async () => {
  const password = "crème fraîche au quai";
  expect(await passwordMatches(await choose(password), password.normalize("NFD"))).toBe(true);
});
