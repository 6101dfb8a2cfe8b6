/** An in-memory `snapshotStore`; `snapshots` maps light ids to LightSnapshots. */
export function createFakeSnapshotStore({snapshots = {}} = {}) {
  let storedSnapshots = snapshots;
  const lightMemory = {};

  return {
    getLightMemory: () => lightMemory,
    updateLightMemory(lightId, changes) {
      lightMemory[lightId] = {...lightMemory[lightId], ...changes};
    },
    getSnapshots: () => storedSnapshots,
    async saveSnapshots(newSnapshots) {
      storedSnapshots = {...storedSnapshots};
      for (const snapshot of newSnapshots) {
        storedSnapshots[snapshot.lightId] = snapshot;
      }
    },
    async deleteSnapshots(lightIds) {
      storedSnapshots = {...storedSnapshots};
      for (const lightId of lightIds) {
        delete storedSnapshots[lightId];
      }
    },
  };
}
