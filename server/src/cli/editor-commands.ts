export function registerEditorCommands(): void {}
