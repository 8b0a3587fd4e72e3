export function registerExhibitionRoutes(): void {}
