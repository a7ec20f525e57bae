import { type PropsWithChildren, type Ref, useImperativeHandle, useState } from 'react';

/** Renders its content only while presented. The library's own mock always renders it. */
export function MockSheetModal({ ref, children }: PropsWithChildren<{ ref: Ref<unknown> }>) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented ? children : null;
}
