/**
 * The interface of services/authentication.js, followed by controls for tests.
 *
 * @param options.result what each prompt resolves to, or a promise of it
 */
export function createFakeAuthentication({ result = 'success' } = {}) {
  const state = { promptCount: 0, isAppSwitcherProtected: false };
  let promptResult = result;

  return {
    async authenticate() {
      state.promptCount += 1;
      return promptResult;
    },
    async setAppSwitcherProtection(isProtected) {
      state.isAppSwitcherProtected = isProtected;
    },

    state,
    setResult(newResult) {
      promptResult = newResult;
    },
  };
}
