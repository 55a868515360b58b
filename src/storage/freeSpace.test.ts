import { assertFreeSpace, RESERVED_BYTES } from './freeSpace';

function createFileSystem(availableBytes) {
  return { getAvailableBytes: () => availableBytes };
}

test('passes when the request leaves the reserve free', () => {
  expect(() => assertFreeSpace(createFileSystem(RESERVED_BYTES + 100), 100)).not.toThrow();
});

test('reports the missing bytes', () => {
  expect(() => assertFreeSpace(createFileSystem(RESERVED_BYTES + 40), 100)).toThrow(
    expect.objectContaining({ name: 'NotEnoughSpaceError', missingBytes: 60 }),
  );
});

test('passes when the device does not report its free space', () => {
  expect(() => assertFreeSpace(createFileSystem(null), 100)).not.toThrow();
});
