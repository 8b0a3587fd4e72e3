// Metro turns an imported asset into the numeric id of its entry in the asset registry.
declare module '*.png' {
  const assetModule: number;
  export default assetModule;
}

declare module '*.pmtiles' {
  const assetModule: number;
  export default assetModule;
}
