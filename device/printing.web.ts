// The browser makes the PDF itself, from its print dialog.
import type { PdfJob } from './printing';

const FRAME_ID = 'print-frame';

export async function startPdf(toDocument: (body: string) => string): Promise<PdfJob> {
  const chunks: string[] = [];
  return {
    add: async (body) => void chunks.push(body),
    async finish(fileName) {
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: FRAME_ID,
        title: fileName,
        srcdoc: toDocument(chunks.join('')),
      });
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      await new Promise((loaded) => {
        frame.onload = loaded;
        document.body.append(frame);
      });
      return async () => {
        frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
        frame.contentWindow?.print();
      };
    },
  };
}
