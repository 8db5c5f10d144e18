// React Native's types lack these. Hermes has the encoder, and index.js installs the decoder.
declare class TextEncoder {
  encode(text: string): Uint8Array
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string
}
