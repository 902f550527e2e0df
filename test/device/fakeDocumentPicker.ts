import { TurboModuleRegistry } from 'react-native';

/** The picker's native half. Import this first, and its own JavaScript runs on top. */
export const nativePicker = {
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(),
  writeDocuments: jest.fn(),
};

export const cancellation = { code: 'OPERATION_CANCELED' };

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation(name =>
    name === 'RNDocumentPicker' ? (nativePicker as never) : getEnforcing(name),
  );
