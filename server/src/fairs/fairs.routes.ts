export function registerFairRoutes(): void {}
