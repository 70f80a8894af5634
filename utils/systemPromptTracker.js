/** Tracks the pickers, share sheets and permission prompts that can send the app to the background. */
export function createSystemPromptTracker() {
  let openCount = 0;
  return {
    isPromptOpen: () => openCount > 0,
    async runPrompt(showPrompt) {
      openCount += 1;
      try {
        return await showPrompt();
      } finally {
        openCount -= 1;
      }
    },
  };
}
