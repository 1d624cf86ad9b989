export function splitPath(path: string): { directory: string; fileName: string } {
  const separatorIndex = Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\'));
  return {
    directory: path.slice(0, Math.max(separatorIndex, 0)),
    fileName: path.slice(separatorIndex + 1),
  };
}

export function formatFileCount(fileCount: number): string {
  return fileCount === 1 ? '1 file' : `${fileCount} files`;
}
