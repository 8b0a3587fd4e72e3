export function registerOpeningHoursRoutes(): void {}
