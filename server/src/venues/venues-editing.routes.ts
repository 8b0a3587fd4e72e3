export function registerVenueEditingRoutes(): void {}
