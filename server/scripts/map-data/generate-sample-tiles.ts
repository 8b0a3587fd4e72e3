import { BUNDLED_EXTRACT_FILE, BUNDLED_TILES_DIRECTORY } from '../../src/osm/bundled-data.js';
import { buildTiles } from '../../src/tiles/build/build-tiles.js';

await buildTiles(BUNDLED_EXTRACT_FILE, BUNDLED_TILES_DIRECTORY, console.log);
