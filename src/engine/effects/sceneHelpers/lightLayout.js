/** Returns the results of `renderLight(lightIndex)` for every light. */
export function mapLights(context, renderLight) {
  const lightStates = [];
  for (let lightIndex = 0; lightIndex < context.lightCount; lightIndex += 1) {
    lightStates.push(renderLight(lightIndex));
  }
  return lightStates;
}

/** Returns a light's position in display order, in (0, 1). */
export const getLightPosition = (context, lightIndex) =>
  (lightIndex + 0.5) / context.lightCount;

/** Returns the random index of the light that event `eventIndex` targets. */
export const selectLightIndex = (context, eventIndex) =>
  Math.floor(
    context.noise.getRandom('eventLight', eventIndex) * context.lightCount,
  );

/** Returns up to `count` consecutive light indices from `selectLightIndex`. */
export function selectLightIndices(context, eventIndex, count) {
  const firstIndex = selectLightIndex(context, eventIndex);
  return Array.from(
    {length: Math.min(count, context.lightCount)},
    (_, offset) => (firstIndex + offset) % context.lightCount,
  );
}
