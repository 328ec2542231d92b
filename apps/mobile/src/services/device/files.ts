import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import type { LocalFile, PickOptions } from '../../types/files';

const TYPES = { image: types.images, pdf: types.pdf };

/** Empty when the user backs out. */
export async function pickFiles({ kinds, multiple }: PickOptions = {}): Promise<LocalFile[]> {
  try {
    const picked = await pick({
      type: kinds?.map(kind => TYPES[kind]) ?? types.allFiles,
      allowMultiSelection: multiple,
    });
    return await Promise.all(
      picked.map(async ({ uri, name, type, size }) => {
        const fileName = name ?? 'file';
        // A provider's address may stop working once the picker has closed.
        const [copy] = await keepLocalCopy({
          files: [{ uri, fileName }],
          destination: 'cachesDirectory',
        });
        return {
          name: fileName,
          type: type ?? 'application/octet-stream',
          size: size ?? undefined,
          uri: copy.status === 'success' ? copy.localUri : uri,
        };
      }),
    );
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
    throw error;
  }
}

/** Opens the share sheet, which also offers to save. False when the user backs out. */
export async function shareFile({ uri, type, name }: LocalFile): Promise<boolean> {
  return (await Share.open({ url: uri, type, title: name, failOnCancel: false })).success;
}
