export function registerChecklistRoutes(): void {}
