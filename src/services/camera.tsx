import { type BarcodeSettings, CameraView, useCameraPermissions } from 'expo-camera';
import { type ComponentType, useEffect } from 'react';
import { AppState, Linking, StyleSheet } from 'react-native';

export type CameraStatus = 'granted' | 'denied' | 'failed';

export interface CameraPreviewProps {
  isTorchOn: boolean;
  /** Called repeatedly for as long as a code is in view. */
  onDetect: (code: string) => void;
  onStatusChange: (status: CameraStatus) => void;
}

export interface CameraService {
  /** Requests permission on mount. Once it is granted, the camera's picture fills the parent. */
  Preview: ComponentType<CameraPreviewProps>;
  openPermissionSettings: () => Promise<void>;
}

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'itf14', 'code128', 'code39', 'datamatrix'],
};

function DeviceCameraPreview({ isTorchOn, onDetect, onStatusChange }: CameraPreviewProps) {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    if (permission) onStatusChange(permission.granted ? 'granted' : 'denied');
  }, [permission, onStatusChange]);

  // The user may return from Settings with a changed permission.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onDetect(data)}
      onMountError={() => onStatusChange('failed')}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const deviceCamera: CameraService = {
  Preview: DeviceCameraPreview,
  openPermissionSettings: () => Linking.openSettings(),
};
