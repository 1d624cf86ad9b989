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

/** The URIs of the files that exist. */
export const fileUris = new Set<string>();

class FakeEntry {
  uri: string;

  constructor(location: string | { uri: string }, name = '') {
    this.uri = (typeof location === 'string' ? location : location.uri) + name;
  }

  get exists(): boolean {
    return [...fileUris].some((uri) => uri.startsWith(this.uri));
  }

  base64 = (): Promise<string> => Promise.resolve(btoa(this.uri));

  delete(): void {
    for (const uri of fileUris) if (uri.startsWith(this.uri)) fileUris.delete(uri);
  }
}

/** Stands in for expo-file-system. A file's content is its URI. */
export const fileSystem = {
  Paths: { cache: { uri: 'file:///cache/' } },
  Directory: FakeEntry,
  File: FakeEntry,
};
