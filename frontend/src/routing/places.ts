import type { Glyph } from "@/components/Icon";

export interface Place {
  label: string;
  path: string;
  icon: Glyph;
  activeIcon: Glyph;
}

export const PLACES = {
  index: { label: "Dashboard", path: "/", icon: "grid-outline", activeIcon: "grid" },
  inventory: { label: "Inventory", path: "/inventory", icon: "cube-outline", activeIcon: "cube" },
  requests: {
    label: "Requests",
    path: "/requests",
    icon: "paper-plane-outline",
    activeIcon: "paper-plane",
  },
  statement: {
    label: "Statement",
    path: "/statement",
    icon: "document-text-outline",
    activeIcon: "document-text",
  },
  invoices: {
    label: "Invoices",
    path: "/invoices",
    icon: "receipt-outline",
    activeIcon: "receipt",
  },
  profile: { label: "Profile", path: "/profile", icon: "person-outline", activeIcon: "person" },
} as const satisfies Record<string, Place>;

export const TABS = [PLACES.index, PLACES.inventory, PLACES.requests, PLACES.profile];

const BELONGS_TO: Partial<Record<string, Place>> = {
  ...PLACES,
  "": PLACES.index,
  batches: PLACES.inventory,
  products: PLACES.inventory,
  "change-password": PLACES.profile,
};

export function placeOf(pathname: string): Place | undefined {
  return BELONGS_TO[pathname.split("/")[1] ?? ""];
}
