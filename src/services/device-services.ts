import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import { deviceCamera } from './camera';
import { DeviceDatePicker } from './date-picker';
import { deviceDocuments } from './documents';
import { deviceFilePickers } from './file-pickers';
import type { Services } from './services';
import { secureTokenStorage } from './token-storage';

export const deviceServices: Services = {
  DatePicker: DeviceDatePicker,
  // The library types its ref as the gesture-handler wrapper, which forwards to TextInput.
  SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  camera: deviceCamera,
  documents: deviceDocuments,
  filePickers: deviceFilePickers,
  tokenStorage: secureTokenStorage,
};
