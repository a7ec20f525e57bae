import './browser.css';

import type { Services } from '@/services/services';
import { TextInput } from 'react-native';

import { BrowserDatePicker } from './browser-date-picker';
import { browserDocuments } from './browser-documents';
import { browserTokenStorage } from './browser-token-storage';

/** Replacements for the native modules that the browser preview lacks. */
export const browserServices: Partial<Services> = {
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
  documents: browserDocuments,
  tokenStorage: browserTokenStorage,
};
