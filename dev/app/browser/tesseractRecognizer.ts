import { createWorker, OEM } from 'tesseract.js';
import type { TextRecognizer } from '@/services/ocr/TextRecognizer';

export const tesseractRecognizer: TextRecognizer = {
  recognizeText: async (imageUri) => {
    const vendorUrl = `${window.location.origin}/vendor`;
    const worker = await createWorker('eng', OEM.LSTM_ONLY, {
      workerPath: `${vendorUrl}/worker.min.js`,
      corePath: vendorUrl,
      langPath: vendorUrl,
    });
    try {
      return (await worker.recognize(imageUri)).data.text.split('\n');
    } finally {
      await worker.terminate();
    }
  },
};
