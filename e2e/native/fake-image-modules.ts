/** Stands in for expo-image-manipulator. An encoded image is its source URI, format and size limit. */
export const imageManipulator = {
  SaveFormat: { PNG: 'png', JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri: string, { maxWidth }: { maxWidth: number }) => ({
      release: () => undefined,
      renderAsync: () =>
        Promise.resolve({
          release: () => undefined,
          saveAsync: ({ format }: { format: string }) =>
            Promise.resolve({ uri: `${format} ${maxWidth} ${uri}` }),
        }),
    }),
  },
};

/** Stands in for expo-file-system. A file's content is its URI. */
export const fileSystem = {
  File: class {
    uri: string;

    constructor(uri: string) {
      this.uri = uri;
    }

    base64 = (): Promise<string> => Promise.resolve(btoa(this.uri));
    delete = (): void => undefined;
  },
};
