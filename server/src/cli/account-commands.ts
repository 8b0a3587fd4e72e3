export function registerAccountCommands(): void {}
