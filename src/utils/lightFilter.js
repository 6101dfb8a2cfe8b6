/**
 * Returns the lights named in `lightIds`, in the order of `lights`. With
 * `lightIds` null or undefined, returns those whose `enabled` is not false.
 */
export const filterLights = (lights, lightIds) =>
  lights.filter(({id, enabled = true}) => lightIds?.includes(id) ?? enabled);

export const getLightIds = lights => lights.map(light => light.id);
