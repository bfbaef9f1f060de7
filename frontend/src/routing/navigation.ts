import { router } from "expo-router";

export type TabPath = "/" | "/inventory" | "/requests" | "/profile";

/** Shows a tab, closing whatever is open on top of the tabs. */
export function goToTab(path: TabPath): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function goHome(): void {
  goToTab("/");
}

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** What a new request starts from: a batch, a product, or an earlier request, whole or what is left of it. */
export type RequestOrigin = Partial<Record<"batch" | "product" | "again" | "rest", string>>;

export function startRequest(params: RequestOrigin = {}): void {
  router.push({ pathname: "/requests/new", params });
}
