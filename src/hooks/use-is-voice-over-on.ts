import { useEffect, useState } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Whether iOS's screen reader is running. It is false on other platforms. */
export function useIsVoiceOverOn(): boolean {
  const [isOn, setIsOn] = useState(false);

  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsOn);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', setIsOn);
    return () => subscription.remove();
  }, []);

  return isOn;
}
