/** Replaces react-native-blob-util in adapter tests. */
module.exports = {
  config: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: {DocumentDir: '/app/documents', CacheDir: '/app/cache'},
    cp: jest.fn(async () => {}),
    exists: jest.fn(async () => true),
    mkdir: jest.fn(async () => {}),
    readFile: jest.fn(async () => ''),
    stat: jest.fn(async () => ({size: 2048})),
    unlink: jest.fn(async () => {}),
  },
};
