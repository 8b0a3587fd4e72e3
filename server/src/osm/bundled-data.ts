import path from 'node:path';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../data');

export const BUNDLED_EXTRACT_FILE = path.join(DATA_DIRECTORY, 'osm/helsinki.osm.pbf');
export const BUNDLED_TILES_DIRECTORY = path.join(DATA_DIRECTORY, 'tiles');
export const BUNDLED_GLYPHS_DIRECTORY = path.join(DATA_DIRECTORY, 'glyphs');
