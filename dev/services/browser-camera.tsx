/**
 * A camera for the browser preview. It detects the `detail` of each `partrun:barcode` event on `window`,
 * and denies permission while localStorage has the key `partrun.cameraDenied`.
 */
import { BinShelves } from '@/components/artwork/bin-shelves';
import type { CameraPreviewProps, CameraService } from '@/services/camera';
import { useEffect } from 'react';

const BARCODE_EVENT = 'partrun:barcode';
const DENIAL_KEY = 'partrun.cameraDenied';

function BrowserCameraPreview({ isTorchOn, onDetect, onStatusChange }: CameraPreviewProps) {
  const isGranted = localStorage.getItem(DENIAL_KEY) === null;

  useEffect(() => onStatusChange(isGranted ? 'granted' : 'denied'), [isGranted, onStatusChange]);

  useEffect(() => {
    const reportCode = (event: Event) => onDetect((event as CustomEvent<string>).detail);
    window.addEventListener(BARCODE_EVENT, reportCode);
    return () => window.removeEventListener(BARCODE_EVENT, reportCode);
  }, [onDetect]);

  if (!isGranted) return null;
  return (
    <div
      data-testid="camera-preview"
      style={{ position: 'absolute', inset: 0, opacity: isTorchOn ? 0.5 : 0.15 }}
    >
      <BinShelves variant="home" width={540} />
    </div>
  );
}

export const browserCamera: CameraService = {
  Preview: BrowserCameraPreview,
  openPermissionSettings: async () => {
    localStorage.removeItem(DENIAL_KEY);
    window.location.reload();
  },
};
