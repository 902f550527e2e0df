/** The phone's files by path. As on iOS, a `file://` address finds nothing. */
export const phoneFiles = new Map<string, Buffer>();

function contentsOf(path: string): Buffer {
  const contents = phoneFiles.get(path);
  if (!contents) {
    throw new Error(`No such file '${path}'`);
  }
  return contents;
}

/** Stands in for the parts of react-native-blob-util that the app uses. */
export const fakeBlobUtil = {
  fetch: jest.fn(),
  wrap: (path: string): string => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { CacheDir: '/app/cache', DocumentDir: '/app/Documents' },
    async ls(folder: string): Promise<string[]> {
      return [...phoneFiles.keys()]
        .filter(path => path.startsWith(`${folder}/`))
        .map(path => path.slice(folder.length + 1).replace(/\/.*/, ''));
    },
    async stat(path: string): Promise<{ size: number }> {
      return { size: contentsOf(path).length };
    },
    async readFile(path: string, encoding: BufferEncoding): Promise<string> {
      return contentsOf(path).toString(encoding);
    },
    async writeFile(
      path: string,
      text: string,
      encoding: BufferEncoding,
    ): Promise<void> {
      phoneFiles.set(path, Buffer.from(text, encoding));
    },
    async slice(
      from: string,
      to: string,
      start: number,
      end: number,
    ): Promise<void> {
      phoneFiles.set(to, contentsOf(from).subarray(start, end));
    },
    async unlink(path: string): Promise<void> {
      [...phoneFiles.keys()]
        .filter(held => `${held}/`.startsWith(`${path}/`))
        .forEach(held => phoneFiles.delete(held));
    },
  },
};
