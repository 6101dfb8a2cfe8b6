export function createFakeNotifications({
  permissionRequestResult = 'granted',
} = {}) {
  let countdown = null;

  return {
    requestPermission: async () => permissionRequestResult === 'granted',
    async showCountdown({endsAt}) {
      if (permissionRequestResult === 'granted') {
        countdown = {endsAt};
      }
    },
    async cancelCountdown() {
      countdown = null;
    },

    /** Returns `{endsAt}` while a countdown is shown, otherwise null. */
    getCountdown: () => countdown,
    setPermissionRequestResult(status) {
      permissionRequestResult = status;
    },
  };
}
