import { Redirect, Stack, useGlobalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useMotion } from "@/hooks/useMotion";
import { screenBehind } from "@/platform/window";
import { useSignIn } from "@/store/session";
import { later } from "./later";
import { useAddress } from "./useAddress";

const Shell = later("ShellLayout");

export function ScreenStack(): ReactNode {
  return (
    <Stack
      screenOptions={{
        ...screenBehind.stackOptions,
        headerShown: false,
        animation: useMotion() ? "default" : "none",
      }}
    />
  );
}

function GoSignIn(): ReactNode {
  // Read once, since the address changes as we leave it.
  const [next] = useState(useAddress());
  const startsAfresh = useSignIn((state) => state.leftOnPurpose) || next === "/";
  return <Redirect href={{ pathname: "/sign-in", params: startsAfresh ? {} : { next } }} />;
}

export function SignedInGate(): ReactNode {
  const signIn = useSignIn((state) => state.signIn);
  return signIn ? <Shell key={signIn.id} /> : <GoSignIn />;
}

function GoOn(): ReactNode {
  const [{ next }] = useState(useGlobalSearchParams());
  // Only a path of our own, so that a crafted link cannot send the user elsewhere.
  return <Redirect withAnchor href={typeof next === "string" && /^\/\w/.test(next) ? next : "/"} />;
}

export function SignedOutGate(): ReactNode {
  return useSignIn((state) => state.signIn) ? <GoOn /> : <ScreenStack />;
}
