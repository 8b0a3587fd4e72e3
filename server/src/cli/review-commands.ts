export function registerReviewCommands(): void {}
