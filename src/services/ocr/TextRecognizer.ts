export type TextRecognizer = {
  /** Reads the text of an upright image on the device, as lines or blocks in reading order. */
  recognizeText: (imageUri: string) => Promise<string[]>;
};
