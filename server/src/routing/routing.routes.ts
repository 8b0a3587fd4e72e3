export function registerRoutingRoutes(): void {}
