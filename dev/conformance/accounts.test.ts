import { expect, test } from "vitest";
import { addCustomer, advance } from "../testing/factories";
import { onBothStages } from "./onBothStages";

await onBothStages((stage) => {
  const post = (path, body) => stage.call("POST", path, { body });
  const login = ({ email, password }) => post("/auth/login", { email, password });
  const start = async (user) => ({
    ...(await login(user)).body,
    code: stage.mailedCode(user.email),
  });
  const wrong = ({ challengeId, code }) => ({
    challengeId,
    code: code === "000000" ? "111111" : "000000",
  });
  const statusOfMe = async (token) => (await stage.call("GET", "/me", { token })).status;

  test("a password and the mailed code give a token, once", async () => {
    const user = await addCustomer(stage);
    const { challengeId } = (await login({ ...user, email: `  ${user.email.toUpperCase()} ` }))
      .body;
    const entry = { challengeId, code: stage.mailedCode(user.email).replace(/^.../, "$& ") };

    const { token } = (await post("/auth/otp", entry)).body;
    expect((await stage.call("GET", "/me", { token })).body).toMatchObject({
      email: user.email,
      companyName: "Harbour Foods",
      warehouseName: "Northgate Cold Store",
    });
    expect((await post("/auth/otp", entry)).status).toBe(401);
  });

  test("ten wrong passwords lock the email for 15 minutes, and sign-ins go on", async () => {
    const user = await addCustomer(stage);
    for (let tries = 0; tries < 10; tries++) {
      expect((await login({ ...user, password: "wrong" })).body).toMatchObject({
        status: 401,
        code: "wrong_credentials",
      });
    }
    advance(stage, 14 * 60);
    expect((await login(user)).status).toBe(423);
    expect(await statusOfMe(user.token)).toBe(200);
    advance(stage, 60);
    expect((await login(user)).status).toBe(200);
  });

  test("the fifth wrong code ends the challenge, across a resend", async () => {
    const user = await addCustomer(stage);
    const entry = await start(user);
    for (let tries = 0; tries < 4; tries++)
      expect((await post("/auth/otp", wrong(entry))).status).toBe(400);
    advance(stage, 30);
    await post("/auth/otp/resend", entry);
    const resent = { ...entry, code: stage.mailedCode(user.email) };

    expect((await post("/auth/otp", wrong(resent))).body).toMatchObject({
      status: 401,
      code: "challenge_ended",
    });
    expect((await post("/auth/otp", resent)).status).toBe(401);
  });

  test("a code expires after 5 minutes, and a resend replaces it", async () => {
    const user = await addCustomer(stage);
    const entry = await start(user);
    advance(stage, 300);
    expect((await post("/auth/otp", entry)).body).toMatchObject({
      status: 400,
      code: "code_expired",
    });
    await post("/auth/otp/resend", entry);
    expect((await post("/auth/otp", { ...entry, code: stage.mailedCode(user.email) })).status).toBe(
      200
    );
  });

  test("a resend waits 30 seconds, and there are three", async () => {
    const entry = await start(await addCustomer(stage));
    const early = await post("/auth/otp/resend", entry);
    expect(early.status).toBe(429);
    expect(Number(early.headers["retry-after"])).toBeGreaterThan(20);

    const answers = [];
    for (let resends = 0; resends < 4; resends++) {
      advance(stage, 30);
      const { body } = await post("/auth/otp/resend", entry);
      answers.push(body.code ?? body.resendsLeft);
    }
    expect(answers).toEqual([2, 1, 0, "resends_used_up"]);
  });

  test("signing out ends one sign-in, and signing out everywhere ends all", async () => {
    const user = await addCustomer(stage);
    const [phone, tablet] = [await stage.addCompany(user), await stage.addCompany(user)];
    await stage.call("POST", "/auth/logout", { token: phone });
    expect([await statusOfMe(phone), await statusOfMe(tablet)]).toEqual([401, 200]);
    await user.post("/auth/logout-all");
    expect([await statusOfMe(user.token), await statusOfMe(tablet)]).toEqual([401, 401]);
  });

  test("an inactive user is signed out on the next call, and cannot sign in", async () => {
    const user = await addCustomer(stage);
    await stage.deactivate(user.email);
    expect([await statusOfMe(user.token), (await login(user)).status]).toEqual([401, 401]);
  });

  test("an invitation sets the password once and ends sign-ins", async () => {
    const user = await addCustomer(stage);
    const token = await stage.invite(user.email);
    const password = "a quiet loading bay";

    expect(
      (await post("/auth/password/set", { token, password: "too short" })).body.errors
    ).toEqual([{ field: "password", message: "Use at least 12 characters" }]);
    expect((await post("/auth/password/set", { token, password })).status).toBe(204);
    expect((await post("/auth/password/set", { token, password })).body.code).toBe("link_expired");
    expect(await statusOfMe(user.token)).toBe(401);
    expect([(await login(user)).status, (await login({ ...user, password })).status]).toEqual([
      401, 200,
    ]);
  });

  test("changing the password needs the current one, and ends other sign-ins", async () => {
    const user = await addCustomer(stage);
    const other = await stage.addCompany(user);
    const newPassword = "a quiet loading bay";
    const change = (currentPassword) =>
      user.post("/auth/password/change", { currentPassword, newPassword });

    expect((await change("not the password")).body).toMatchObject({
      status: 400,
      errors: [{ field: "currentPassword" }],
    });
    expect((await change(user.password)).status).toBe(204);
    expect([await statusOfMe(user.token), await statusOfMe(other)]).toEqual([200, 401]);
  });

  test("a forgotten password is accepted for any email", async () => {
    expect((await post("/auth/password/forgot", { email: "nobody@nowhere.example" })).status).toBe(
      202
    );
  });

  test("the account shows the mail preference and one open deletion request", async () => {
    const user = await addCustomer(stage);
    expect(await user.get("/me")).toMatchObject({
      mailPreference: "important",
      deletionRequest: null,
    });
    await stage.call("PATCH", "/me", { token: user.token, body: { mailPreference: "none" } });
    const { body: deletionRequest } = await user.post("/deletion-requests");

    expect((await user.post("/deletion-requests")).body).toEqual({
      ...deletionRequest,
      status: "open",
    });
    expect(await user.get("/me")).toMatchObject({ mailPreference: "none", deletionRequest });
  });
});
