export function registerTileRoutes(): void {}
