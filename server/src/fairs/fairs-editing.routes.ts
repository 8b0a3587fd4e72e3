export function registerFairEditingRoutes(): void {}
