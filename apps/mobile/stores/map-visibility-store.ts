import { create } from 'zustand';

interface MapVisibilityState {
  /** True while another screen or tab hides the map, and with it the walk's banners. */
  isMapCovered: boolean;
}

export const useMapVisibilityStore = create<MapVisibilityState>()(() => ({ isMapCovered: false }));
