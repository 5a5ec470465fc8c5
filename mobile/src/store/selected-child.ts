import { create } from 'zustand';

/** The child whom the parent portal shows. */
export const useSelectedChildStore = create<{ childId: string | null }>(() => ({ childId: null }));

export function selectChild(childId: string): void {
  useSelectedChildStore.setState({ childId });
}
