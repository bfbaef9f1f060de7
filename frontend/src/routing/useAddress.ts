import { useNavigation, useSegments, useUnstableGlobalHref } from "expo-router";

interface RouteTree {
  index?: number;
  routes: readonly { path?: string; state?: RouteTree }[];
}

function linkedPath(tree: RouteTree | undefined): string | undefined {
  const route = tree?.routes.at(tree.index ?? -1);
  return route?.state ? linkedPath(route.state) : route?.path;
}

/**
 * The path and query on show. When a link starts the app on Android, the router knows neither until a screen
 * has rendered, so a layout reads them from the navigation state.
 */
export function useAddress(): string {
  const address = useUnstableGlobalHref();
  const navigation = useNavigation();
  const linked = useSegments().length > 0 ? undefined : linkedPath(navigation.getState());
  return linked?.replace(/^\/?/, "/") ?? address;
}
