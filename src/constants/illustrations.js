import error from '../../assets/artwork/states/error.png';
import noAccess from '../../assets/artwork/states/no-access.png';
import noLights from '../../assets/artwork/states/no-lights.png';

/** Square images with a transparent background, for blocked, empty and failed states. */
export const ILLUSTRATIONS = {error, noAccess, noLights};
