export function createFakeMapAdapter() {
  return { MapView: () => null, getArchiveUrl: async () => 'pmtiles://world' };
}
