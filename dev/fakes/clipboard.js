export function createFakeClipboard() {
  let content = '';
  return {
    readText: async () => content,
    writeText: async (text) => {
      content = text;
    },
  };
}
