// jschardet asks the global TextDecoder for Latin-1, and Expo's throws for anything but UTF-8.
import { TextDecoder } from '@exodus/bytes/encoding.js';

globalThis.TextDecoder = TextDecoder;
