import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScannerSheet } from '@/components/scanner/scanner-sheet';
import { ActionTile } from '@/components/stock/action-tile';
import { MOVEMENT_TILES } from '@/constants/movement-tiles';
import { useDisclosure } from '@/hooks/use-disclosure';

const ACTIONS = {
  issue: { screen: 'StockIssue', tile: MOVEMENT_TILES.issue },
  return: { screen: 'StockReturn', tile: MOVEMENT_TILES.return },
  transfer: { screen: 'StockTransfer', tile: MOVEMENT_TILES.transfer_out },
} as const;

/** A quick action that scans a part and opens the action's form for it. */
export function ScanAction({ action, storeId }: { action: keyof typeof ACTIONS; storeId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scanner = useDisclosure();
  const { screen, tile } = ACTIONS[action];
  return (
    <>
      <ActionTile {...tile} label={t(`stock.actions.${action}`)} onPress={scanner.open} />
      <ScannerSheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        title={t(`stock.${action}.title`)}
        storeId={storeId}
        onItem={(item) => navigation.navigate(screen, { itemId: item.id })}
      />
    </>
  );
}
