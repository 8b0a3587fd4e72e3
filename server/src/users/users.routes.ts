export function registerUserRoutes(): void {}
