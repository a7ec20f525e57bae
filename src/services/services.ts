import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import type { KeyboardAwareScrollViewProps } from 'react-native-keyboard-controller';

import type { CameraService } from './camera';
import type { DatePickerProps } from './date-picker';
import type { DocumentService } from './documents';
import type { FilePickers } from './file-pickers';
import type { PushService } from './push-service';
import type { TokenStorage } from './token-storage';
import type { WebViewProps } from './web-view';

/** The device capabilities that an entry point hands to the app. */
export interface Services {
  DatePicker: ComponentType<DatePickerProps>;
  /** The scroll view that keeps a list's focused field above the keyboard. Undefined selects the list's own. */
  ListScrollView: ComponentType<KeyboardAwareScrollViewProps> | undefined;
  /** The text input that moves a bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  camera: CameraService;
  WebView: ComponentType<WebViewProps>;
  documents: DocumentService;
  filePickers: FilePickers;
  push: PushService;
  tokenStorage: TokenStorage;
}
