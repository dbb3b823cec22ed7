import { extractTextFromImage } from 'expo-text-extractor';
import type { TextRecognizer } from './TextRecognizer';

export const nativeTextRecognizer: TextRecognizer = { recognizeText: extractTextFromImage };
