import './browser.css';

import type { Services } from '@/services/services';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { TextInput } from 'react-native';

import { browserCamera } from './browser-camera';
import { BrowserDatePicker } from './browser-date-picker';
import { browserDocuments } from './browser-documents';
import { browserFilePickers } from './browser-file-pickers';
import { browserTokenStorage } from './browser-token-storage';
import { BrowserWebView } from './browser-web-view';

// In a browser, single sign-on runs in a popup, which posts its redirect URL to the opener.
maybeCompleteAuthSession();

/** Replacements for the native modules that the browser preview lacks. */
export const browserServices: Partial<Services> = {
  DatePicker: BrowserDatePicker,
  ListScrollView: undefined,
  SheetTextInput: TextInput,
  camera: browserCamera,
  WebView: BrowserWebView,
  documents: browserDocuments,
  filePickers: browserFilePickers,
  tokenStorage: browserTokenStorage,
};
