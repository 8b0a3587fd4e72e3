export function registerAuthRoutes(): void {}
