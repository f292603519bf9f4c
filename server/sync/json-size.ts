const [QUOTE, BACKSLASH, COMMA, BRACKET, BRACE] = Buffer.from('"\\,[{');

/** About how many values a JSON text holds, found without building them: 10 MB of `{},` would take 300 MB to parse. */
export function countJsonValues(json: Buffer): number {
  let count = 0;
  let isInString = false;
  for (let index = 0; index < json.length; index += 1) {
    const byte = json[index];
    if (byte === QUOTE) isInString = !isInString;
    else if (byte === BACKSLASH) index += 1;
    else if (!isInString && (byte === COMMA || byte === BRACKET || byte === BRACE)) count += 1;
  }
  return count;
}
