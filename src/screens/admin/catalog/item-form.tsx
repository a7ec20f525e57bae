import { zodResolver } from '@hookform/resolvers/zod';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveItemMutation } from '@/api/admin-items';
import type { AdminItemResponse } from '@/api/generated';
import { FormScreen } from '@/components/ui/form-screen';
import { Notice } from '@/components/ui/notice';
import { useFieldError } from '@/hooks/use-field-error';
import { useLocaleFormat } from '@/hooks/use-locale-format';
import { hasErrorCode } from '@/lib/api-error';
import { createItemFormValues, createItemSchema } from '@/lib/item-form';

import { DetailFields, IdentityFields, PriceFields, SupplierFields } from './item-fields';
import { PhotoField } from './photo-field';

interface ItemFormProps {
  title: string;
  /** A new item has only its currency. */
  item: Partial<AdminItemResponse> & { currency: string };
  actions?: ReactNode;
  savedMessage?: string;
  onSaved?: (item: AdminItemResponse) => void;
}

/** `children` appear between the photo and the fields. */
export function ItemForm({ item, children, ...screenProps }: PropsWithChildren<ItemFormProps>) {
  const { t } = useTranslation();
  const { locale } = useLocaleFormat();
  // A new item gets its id before its photo is uploaded, so a retry after a failed upload updates it.
  const [itemId, setItemId] = useState(item.id);
  const saveMutation = useSaveItemMutation(itemId, (savedItem) => setItemId(savedItem.id));
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(createItemSchema(t, locale, item.unitOfMeasure)),
    defaultValues: createItemFormValues(t, locale, item),
  });
  const isSkuTaken = hasErrorCode(saveMutation.error, 'sku_taken');
  const mutation = useFieldError(saveMutation, setError, isSkuTaken && 'sku');
  const isCreatedWithoutPhoto = itemId !== item.id && saveMutation.isError;

  return (
    <FormScreen
      {...screenProps}
      isDirty={formState.isDirty}
      mutation={mutation}
      onSubmit={handleSubmit((changes) => saveMutation.mutate(changes))}
    >
      {isCreatedWithoutPhoto && <Notice tone="warning" message={t('itemEditor.photo.notSaved')} />}
      <PhotoField control={control} storedUrl={item.thumbnailUrl ?? null} />
      {children}
      <IdentityFields control={control} />
      <PriceFields control={control} canChangeCurrency={itemId === undefined} />
      <SupplierFields control={control} />
      <DetailFields control={control} />
    </FormScreen>
  );
}
