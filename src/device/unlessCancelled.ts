import { errorCodes, isErrorWithCode } from '@react-native-documents/picker';

/** The document picker rejects when the person closes one of its dialogs. */
export async function unlessCancelled<Result>(
  dialog: Promise<Result[]>,
): Promise<Result | undefined> {
  try {
    return (await dialog)[0];
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return undefined;
    }
    throw error;
  }
}
