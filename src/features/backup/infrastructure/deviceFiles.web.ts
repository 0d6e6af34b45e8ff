import type { Files } from '../application/files';

let lastDownload = '';

export const deviceFiles: Files = {
  async share(name, text) {
    URL.revokeObjectURL(lastDownload);
    lastDownload = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  },

  pick: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { bytes: file.size, text: () => file.text() } : null);
      };
      input.click();
    }),

  sweep: async () => URL.revokeObjectURL(lastDownload),
};
