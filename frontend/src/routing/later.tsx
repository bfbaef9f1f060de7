import { use, type ComponentType } from "react";

type LaterScreens = typeof import("./laterScreens");
type ScreenName = Extract<keyof LaterScreens, `${string}${"Screen" | "Layout"}`>;

let loaded: LaterScreens | undefined;
let loading: Promise<LaterScreens> | undefined;

/** Everything that Sign-in does not need to appear. A browser fetches it as a second script. */
export function loadLaterScreens(): Promise<LaterScreens> {
  if (!loading) {
    loading = import("./laterScreens").then((screens) => (loaded = screens));
    // Forgotten only after the failure has been shown, so that the next try fetches afresh.
    loading.catch(() => setTimeout(() => (loading = undefined), 500));
  }
  return loading;
}

/** A route's component, from the later screens. Once they are loaded it renders without suspending. */
export function later(name: ScreenName): ComponentType {
  return function LaterRoute() {
    const Screen = (loaded ?? use(loadLaterScreens()))[name];
    return <Screen />;
  };
}
