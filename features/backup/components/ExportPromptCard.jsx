export function ExportPromptCard() {
  return null;
}
