import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { createScanFilter } from '@/lib/scan-filter';
import { useServices } from '@/providers/services-context';
import type { CameraStatus } from '@/services/camera';

const WINDOW_HEIGHT_RATIO = 0.36;

function TargetFrame() {
  return (
    <View className="absolute inset-[22%]">
      <View className="absolute left-0 top-0 size-9 rounded-tl-card border-l-4 border-t-4 border-accent" />
      <View className="absolute right-0 top-0 size-9 rounded-tr-card border-r-4 border-t-4 border-accent" />
      <View className="absolute bottom-0 left-0 size-9 rounded-bl-card border-b-4 border-l-4 border-accent" />
      <View className="absolute bottom-0 right-0 size-9 rounded-br-card border-b-4 border-r-4 border-accent" />
    </View>
  );
}

function NoCameraMessage({ cause }: { cause: 'denied' | 'failed' }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  return (
    <View className="items-center gap-2 p-5">
      <Icon name="camera" size={40} color="accent" />
      <Text variant="heading" className="text-center text-white">
        {t(`scanner.camera.${cause}`)}
      </Text>
      <Text className="text-center text-white">{t(`scanner.camera.${cause}Hint`)}</Text>
      {cause === 'denied' && (
        <Button
          label={t('scanner.camera.openSettings')}
          onPress={camera.openPermissionSettings}
          className="mt-2 px-6"
        />
      )}
    </View>
  );
}

/** Calls `onScan` once each time a code comes into view. */
export function Viewfinder({ onScan }: { onScan: (code: string) => void }) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const [status, setStatus] = useState<CameraStatus>('granted');
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isNewScan] = useState(createScanFilter);

  function handleDetection(code: string): void {
    if (isNewScan(code, Date.now())) onScan(code);
  }

  return (
    <View className="justify-center overflow-hidden rounded-hero bg-brand" style={{ minHeight }}>
      <camera.Preview isTorchOn={isTorchOn} onDetect={handleDetection} onStatusChange={setStatus} />
      {status === 'granted' ? (
        <>
          <TargetFrame />
          <View className="absolute bottom-3 right-3">
            <IconButton
              icon="torch"
              variant={isTorchOn ? 'accent' : 'fill'}
              label={t(isTorchOn ? 'scanner.camera.torchOff' : 'scanner.camera.torchOn')}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </View>
        </>
      ) : (
        <NoCameraMessage cause={status} />
      )}
    </View>
  );
}
