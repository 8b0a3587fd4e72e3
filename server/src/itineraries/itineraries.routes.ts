export function registerItineraryRoutes(): void {}
