export function registerGeoCommands(): void {}
