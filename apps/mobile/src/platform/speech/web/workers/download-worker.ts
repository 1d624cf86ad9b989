import { expose, transfer } from 'comlink';
import { downloadModelFiles } from '../model-download.ts';
import type { ModelFiles } from '../speech-assets.ts';

const downloadWorker = {
  async download(onProgress: (progress: number) => void): Promise<ModelFiles> {
    const files = await downloadModelFiles(onProgress);
    const buffers = Object.values(files).map(({ buffer }) => buffer);
    return transfer(files, buffers);
  },
};

export type DownloadWorker = typeof downloadWorker;

expose(downloadWorker);
