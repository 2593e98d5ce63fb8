// Paths are the desktop's own, so they may be Windows paths.

export function getBaseName(path: string): string {
  return path.slice(Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1);
}

export function joinPath(directoryPath: string, fileName: string): string {
  if (/[/\\]$/.test(directoryPath)) return directoryPath + fileName;
  const isWindowsPath = !directoryPath.startsWith('/') && directoryPath.includes('\\');
  return `${directoryPath}${isWindowsPath ? '\\' : '/'}${fileName}`;
}

/** The desktop's id of a presentation file: Java's `String.hashCode`, as unsigned hexadecimal. */
export function computeDeckId(filePath: string): string {
  let hash = 0;
  for (let index = 0; index < filePath.length; index += 1) {
    hash = (Math.imul(hash, 31) + filePath.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16);
}
