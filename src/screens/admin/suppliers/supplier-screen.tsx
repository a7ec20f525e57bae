import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SupplierResponse } from '@/api/generated';
import { useSupplierQuery } from '@/api/suppliers';
import { Card, Divider, RowGroup } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { IconButton } from '@/components/ui/icon-button';
import { IconTile } from '@/components/ui/icon-tile';
import { Notice } from '@/components/ui/notice';
import { PlaceholderScreen } from '@/components/ui/placeholder-screen';
import { StaleDataBanner } from '@/components/ui/query-states';
import { Screen } from '@/components/ui/screen';
import { ScreenScrollView } from '@/components/ui/screen-scroll-view';
import { GroupTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { usesCxml } from '@/lib/supplier-form';
import { joinParts } from '@/lib/text';

import { ConnectionTest } from './connection-test';
import { getOrderChannel } from './order-channel';

interface AddressRowProps extends ComponentProps<typeof IconTile> {
  label: string;
  description: string;
}

function AddressRow({ label, description, ...tileProps }: AddressRowProps) {
  return (
    <View className="flex-row items-center gap-3 py-3">
      <IconTile {...tileProps} />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        <Text variant="caption" selectable>
          {description}
        </Text>
      </View>
    </View>
  );
}

function CxmlDetails({ supplier }: { supplier: SupplierResponse }) {
  const { t } = useTranslation();
  return (
    <>
      <GroupTitle title={t('supplierAdmin.credentials')} />
      <Card>
        <DetailRow
          label={t('supplierAdmin.fields.buyerIdentity')}
          value={joinParts(supplier.buyerDomain, supplier.buyerIdentity)}
        />
        <DetailRow
          label={t('supplierAdmin.fields.supplierIdentity')}
          value={joinParts(supplier.supplierDomain, supplier.supplierIdentity)}
        />
        {supplier.hasSharedSecret && (
          <DetailRow label={t('supplierAdmin.fields.sharedSecret')} value={t('supplierAdmin.secretSaved')} />
        )}
      </Card>
      <GroupTitle title={t('supplierAdmin.inbound')} />
      <Card>
        <Text variant="caption">{t('supplierAdmin.inboundHint')}</Text>
        <Divider />
        <Text variant="strong" selectable>
          {supplier.inboundUrl}
        </Text>
      </Card>
    </>
  );
}

export function SupplierScreen({ route }: StaticScreenProps<{ supplierId: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const supplierQuery = useSupplierQuery(route.params.supplierId);
  const supplier = supplierQuery.data;
  if (!supplier) return <PlaceholderScreen title={t('supplierAdmin.supplier')} query={supplierQuery} />;
  const { id: supplierId, punchoutProtocol, punchoutUrl, orderUrl, orderEmail } = supplier;

  return (
    <Screen
      title={supplier.name}
      subtitle={t('supplierAdmin.pricesIn', { currency: supplier.currency })}
      actions={
        supplier.canEdit && (
          <IconButton
            icon="edit"
            label={t('supplierAdmin.edit')}
            onPress={() => navigation.navigate('EditSupplier', { supplierId })}
          />
        )
      }
      footer={
        supplier.canEdit && Boolean(punchoutUrl ?? orderUrl) && <ConnectionTest supplierId={supplierId} />
      }
    >
      <ScreenScrollView onRefresh={supplierQuery.refetch}>
        <StaleDataBanner query={supplierQuery} />
        {!supplier.active && <Notice tone="warning" message={t('supplierAdmin.inactiveNotice')} />}
        {!supplier.canEdit && <Notice tone="muted" icon="lock" message={t('supplierAdmin.readOnly')} />}
        <RowGroup>
          <AddressRow
            icon="supplier"
            tint={punchoutProtocol ? 'purple' : 'grey'}
            label={t(`supplierAdmin.protocols.${punchoutProtocol ?? 'none'}`)}
            description={punchoutUrl ?? t('supplierAdmin.protocolHints.none')}
          />
          <AddressRow
            icon={orderUrl ? 'send' : 'email'}
            tint="blue"
            label={t(`supplierAdmin.channels.${getOrderChannel(supplier)}`)}
            description={orderUrl ?? orderEmail ?? t('supplierAdmin.noChannelHint')}
          />
        </RowGroup>
        {usesCxml(supplier) && <CxmlDetails supplier={supplier} />}
      </ScreenScrollView>
    </Screen>
  );
}
