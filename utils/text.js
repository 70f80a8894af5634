/** Lower-cases and strips accents, so that "Café" and "cafe" compare equal. */
export function normalizeForSearch(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

export function capitalizeFirstLetter(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Never splits a surrogate pair, because a lone surrogate does not survive conversion to UTF-8. */
export function splitIntoChunks(text, chunkLength) {
  const chunks = [];
  let start = 0;
  while (start < text.length) {
    const splitsSurrogatePair = text.codePointAt(start + chunkLength - 1) > 0xffff;
    const end = start + chunkLength - (splitsSurrogatePair ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
