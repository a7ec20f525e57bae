import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { deviceCamera } from './camera';
import { DeviceDatePicker } from './date-picker';
import { deviceDocuments } from './documents';
import { deviceFilePickers } from './file-pickers';
import { socketPushService } from './push-service';
import type { Services } from './services';
import { secureTokenStorage } from './token-storage';
import { DeviceWebView } from './web-view';

export const deviceServices: Services = {
  DatePicker: DeviceDatePicker,
  ListScrollView: KeyboardAwareScrollView,
  // The library types its ref as the gesture-handler wrapper, which forwards to TextInput.
  SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
  camera: deviceCamera,
  WebView: DeviceWebView,
  documents: deviceDocuments,
  filePickers: deviceFilePickers,
  push: socketPushService,
  tokenStorage: secureTokenStorage,
};
