// Browsers and Node have a full TextDecoder.
export {};
