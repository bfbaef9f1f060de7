import { create } from "zustand";

const useConnection = create(() => ({ isReachable: true }));

/** Whether our server answers. That counts for more than what the device says of its network. */
export function useIsReachable(): boolean {
  return useConnection((state) => state.isReachable);
}

export function setReachable(isReachable: boolean): void {
  useConnection.setState({ isReachable });
}
