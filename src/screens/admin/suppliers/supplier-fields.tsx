import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SupplierCreateRequest, SupplierResponse } from '@/api/generated';
import { FormTextField } from '@/components/ui/form-text-field';
import { RadioField } from '@/components/ui/radio-field';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import type { TextFieldProps } from '@/components/ui/text-field';
import { type ConnectionFieldName, type SupplierFormValues, usesCxml } from '@/lib/supplier-form';

const MAX_CONNECTION_TEXT_LENGTH = 1000;
const PROTOCOLS = ['none', 'cxml', 'oci'] as const;

type SupplierControl = Control<SupplierFormValues, unknown, SupplierCreateRequest>;

interface ConnectionFieldProps extends Omit<TextFieldProps, 'label'> {
  control: SupplierControl;
  name: ConnectionFieldName | 'orderEmail';
}

function ConnectionField(props: ConnectionFieldProps) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t(`supplierAdmin.fields.${props.name}`)}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      maxLength={MAX_CONNECTION_TEXT_LENGTH}
      {...props}
    />
  );
}

interface ConnectionFieldsProps {
  control: SupplierControl;
  supplier: SupplierResponse | undefined;
}

/** The addresses and credentials that the selected protocols need. */
export function ConnectionFields({ control, supplier }: ConnectionFieldsProps) {
  const { t } = useTranslation();
  const { field: protocol } = useController({ control, name: 'punchoutProtocol' });
  const orderUrl = useWatch({ control, name: 'orderUrl' });
  const protocolOptions = PROTOCOLS.map((value) => ({
    value,
    label: t(`supplierAdmin.protocols.${value}`),
    description: t(`supplierAdmin.protocolHints.${value}`),
  }));

  return (
    <>
      <RadioField
        label={t('punchout.shop.title')}
        options={protocolOptions}
        value={protocol.value}
        onChange={protocol.onChange}
      />
      {protocol.value !== 'none' && (
        <ConnectionField control={control} name="punchoutUrl" keyboardType="url" placeholder="https://" />
      )}
      {protocol.value === 'oci' && (
        <ConnectionField
          control={control}
          name="ociLogin"
          secureTextEntry
          hint={t(supplier?.hasOciLogin ? 'supplierAdmin.keepSecretHint' : 'supplierAdmin.ociLoginHint')}
        />
      )}

      <SectionTitle title={t('supplierAdmin.purchaseOrders')} />
      <ConnectionField
        control={control}
        name="orderEmail"
        keyboardType="email-address"
        hint={t('supplierAdmin.orderEmailHint')}
      />
      <ConnectionField
        control={control}
        name="orderUrl"
        keyboardType="url"
        placeholder="https://"
        hint={t('supplierAdmin.orderUrlHint')}
      />

      {usesCxml({ punchoutProtocol: protocol.value, orderUrl }) && (
        <>
          <SectionTitle title={t('supplierAdmin.credentials')} />
          <Text variant="caption">{t('supplierAdmin.credentialsHint')}</Text>
          <ConnectionField control={control} name="buyerDomain" />
          <ConnectionField control={control} name="buyerIdentity" />
          <ConnectionField control={control} name="supplierDomain" />
          <ConnectionField control={control} name="supplierIdentity" />
          <ConnectionField
            control={control}
            name="sharedSecret"
            secureTextEntry
            hint={supplier?.hasSharedSecret ? t('supplierAdmin.keepSecretHint') : undefined}
          />
        </>
      )}
    </>
  );
}
