export function registerWorkEditingRoutes(): void {}
