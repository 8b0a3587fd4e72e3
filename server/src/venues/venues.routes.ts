export function registerVenueRoutes(): void {}
