import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SupplierListEntry } from '@/api/generated';
import { useSuppliersQuery } from '@/api/suppliers';
import { RecordCard } from '@/components/admin/record-card';
import { StatusBadge } from '@/components/orders/status-badge';
import { Button } from '@/components/ui/button';
import { DebouncedSearchField } from '@/components/ui/debounced-search-field';
import { EmptyState, NoResultsState } from '@/components/ui/empty-state';
import { IconTile } from '@/components/ui/icon-tile';
import { QueryList } from '@/components/ui/query-list';
import { Screen } from '@/components/ui/screen';
import { CardListSkeleton } from '@/components/ui/skeleton';
import { joinParts } from '@/lib/text';
import { useCurrentUser } from '@/stores/session-store';

import { getOrderChannel } from './order-channel';

function SupplierCard({ supplier }: { supplier: SupplierListEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, active, currency, punchoutProtocol } = supplier;
  return (
    <RecordCard
      leading={<IconTile icon="supplier" tint={active ? 'purple' : 'grey'} />}
      title={name}
      description={joinParts(t(`supplierAdmin.protocols.${punchoutProtocol ?? 'none'}`), currency)}
      detail={t(`supplierAdmin.channels.${getOrderChannel(supplier)}`)}
      badge={!active && <StatusBadge status="cancelled" label={t('admin.inactive')} />}
      onPress={() => navigation.navigate('Supplier', { supplierId: id })}
    />
  );
}

export function AdminSuppliersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddSupplier = useCurrentUser().businessUnit.parentId === null;
  const [q, setQ] = useState('');
  const suppliersQuery = useSuppliersQuery({ q });

  return (
    <Screen
      title={t('punchout.suppliers')}
      toolbar={<DebouncedSearchField placeholder={t('supplierAdmin.name')} q={q} onSearch={setQ} />}
      footer={
        canAddSupplier && (
          <Button
            icon="plus"
            label={t('supplierAdmin.add')}
            onPress={() => navigation.navigate('NewSupplier')}
          />
        )
      }
    >
      <QueryList
        query={suppliersQuery}
        getKey={(supplier) => supplier.id}
        renderItem={(supplier) => <SupplierCard supplier={supplier} />}
        scrollResetKey={q}
        skeleton={<CardListSkeleton hasIconTile />}
        emptyState={
          q ? (
            <NoResultsState onClear={() => setQ('')} />
          ) : (
            <EmptyState
              icon="supplier"
              title={t('supplierAdmin.empty')}
              message={t('supplierAdmin.emptyHint')}
            />
          )
        }
      />
    </Screen>
  );
}
