/** The `kind` property of a basemap feature. */
export type BasemapKind =
  | 'sea'
  | 'green'
  | 'sand'
  | 'water'
  | 'stream'
  | 'path'
  | 'street'
  | 'avenue'
  | 'park-label'
  | 'district-label';
