export function registerExhibitionEditingRoutes(): void {}
