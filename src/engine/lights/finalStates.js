/** @type {GetFinalState} */
export const getSnapshotState = snapshot => snapshot;

/** @type {GetFinalState} */
export const getOffState = () => ({on: false});

/** @type {GetFinalState} */
export const getNoState = () => null;
