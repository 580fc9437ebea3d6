import { create } from 'zustand';

export const useDemoPanelStore = create(() => ({ isOpen: false }));

export function setDemoPanelOpen(isOpen: boolean): void {
  useDemoPanelStore.setState({ isOpen });
}
