import { type Ref, useImperativeHandle } from 'react';
import { View, type ViewProps } from 'react-native';

export const mockWebViewHandle = { goBack: jest.fn(), reload: jest.fn() };

/** A view that keeps the web view's event props, so that a test can fire them. */
export function MockWebView({ ref, ...props }: ViewProps & { ref: Ref<typeof mockWebViewHandle> }) {
  useImperativeHandle(ref, () => mockWebViewHandle);
  return <View {...props} />;
}
