export function registerReviewRoutes(): void {}
