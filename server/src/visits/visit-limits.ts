/** Published in openapi.json as `x-limits`, from which the app's copy is generated. */
export const visitLimits = {
  visitMaxDistanceMeters: 30,
  visitMaxAccuracyMeters: 50,
};
