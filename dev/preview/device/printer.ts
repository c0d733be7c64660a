import axios from 'axios';
import type { Printer } from '../../../src/shared/device/media';

/** A page cannot print to a file, so the dev server does that in Chromium. */
export function createPrinter(devServerUrl: string): Printer {
  return {
    async toPdf(html, paper) {
      const { data } = await axios.post<Blob>(`${devServerUrl}/dev/print`, html, {
        params: paper,
        headers: { 'Content-Type': 'text/html' },
        responseType: 'blob',
      });
      return URL.createObjectURL(data);
    },

    async print(html) {
      const frame = document.createElement('iframe');
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.srcdoc = html;
      frame.onload = () => {
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
      };
      document.body.append(frame);
    },
  };
}
