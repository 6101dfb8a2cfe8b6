/** Records each shared text in `sharedTexts`. */
export function createFakeShareSheet() {
  const sharedTexts = [];
  return {
    sharedTexts,
    async shareText(text) {
      sharedTexts.push(text);
    },
  };
}
