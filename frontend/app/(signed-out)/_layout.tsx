export { SignedOutGate as default } from "@/routing/gates";
