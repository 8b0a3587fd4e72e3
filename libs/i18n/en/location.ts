export const location = {
  allow: 'Allow location',
  allowPrecise: 'Allow precise location',
  openSettings: 'Open settings',
  neededForGuidance: 'Vernimap needs your location to walk you to the door.',
};
