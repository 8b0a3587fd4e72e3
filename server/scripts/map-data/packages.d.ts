// Declared here so that the server type-checks without this directory's packages installed.
declare module 'fontnik' {
  type Callback = (error: Error | null, glyphs: Buffer) => void;
  const fontnik: {
    range: (options: { font: Buffer; start: number; end: number }, callback: Callback) => void;
    composite: (glyphSets: Buffer[], callback: Callback) => void;
  };
  export default fontnik;
}

declare module 'topojson-client' {
  import type { FeatureCollection, MultiLineString, MultiPolygon, Polygon } from 'geojson';

  export interface Topology {
    objects: Record<'land' | 'countries' | 'lakes', object>;
  }
  export function feature(
    topology: Topology,
    object: object,
  ): FeatureCollection<Polygon | MultiPolygon, { name: string }>;
  export function mesh(
    topology: Topology,
    object: object,
    isIncluded: (first: object, second: object) => boolean,
  ): MultiLineString;
}
