export function registerVisitRoutes(): void {}
