import { createUploadOptions } from '@/api/uploads';

const FILE = { uri: 'file:///parts.csv', byteCount: 50 * 1024 * 1024, formValue: new Blob() };

test("React Native's file object reaches FormData unchanged", () => {
  const appendSpy = jest.spyOn(FormData.prototype, 'append');
  const nativeFile = { uri: FILE.uri, name: 'parts.csv', type: 'text/csv' };

  createUploadOptions(FILE).bodySerializer({ file: nativeFile });

  expect(appendSpy).toHaveBeenCalledWith('file', nativeFile);
});

test('the timeout allows a 50 MB upload at 500 kbit/s', () => {
  const transferDurationMs = (FILE.byteCount * 8) / 500;

  expect(createUploadOptions(FILE).timeout).toBeGreaterThan(transferDurationMs);
});
