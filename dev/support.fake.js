/** Records each opened URL in `openedUrls`. */
export function createFakeSupport({
  emailAddress = 'support@example.com',
  privacyPolicyUrl = 'https://example.com/privacy',
} = {}) {
  const openedUrls = [];
  return {
    emailAddress,
    privacyPolicyUrl,
    openedUrls,
    async openUrl(url) {
      openedUrls.push(url);
    },
  };
}
