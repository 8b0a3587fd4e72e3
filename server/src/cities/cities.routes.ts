export function registerCityRoutes(): void {}
