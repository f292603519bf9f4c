// A phone has no Buffer. Seeing Node's, the library would take Expo's UTF-8-only TextDecoder for a full one.
jest.mock('@exodus/bytes/encoding.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding.js');
  } finally {
    globalThis.Buffer = Buffer;
  }
});
