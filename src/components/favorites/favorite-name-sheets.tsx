import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  type FavoriteNameMutation,
  useCreateFavoriteMutation,
  useRenameFavoriteMutation,
} from '@/api/favorites';
import type { FavoriteResponse, OrderLineRequest } from '@/api/generated';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { OfflineHint } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import type { Disclosure } from '@/hooks/use-disclosure';
import { useIsOnline } from '@/hooks/use-is-online';
import { translateError } from '@/lib/api-error';
import { presentToast } from '@/stores/active-toast';

const MAX_NAME_LENGTH = 60;

interface FavoriteNameFormProps {
  initialName: string;
  mutation: FavoriteNameMutation;
  onSaved: () => void;
}

function FavoriteNameForm({ initialName, mutation, onSaved }: FavoriteNameFormProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ name: z.string().trim().min(1, t('favorites.nameRequired')) })),
    defaultValues: { name: initialName },
  });

  const submitName = handleSubmit((values) => {
    if (mutation.isPending) return;
    mutation.mutate(values, {
      onSuccess: ({ name }) => {
        presentToast({ message: t('favorites.saved', { name }) });
        onSaved();
      },
      onError: (error) => setError('name', { message: translateError(t, error) }, { shouldFocus: true }),
    });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        icon="favorite"
        label={t('favorites.name')}
        placeholder={t('favorites.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
      <OfflineHint />
      <Button
        label={t('common.save')}
        disabled={!isOnline}
        isPending={mutation.isPending}
        onPress={submitName}
      />
    </>
  );
}

export function SaveFavoriteSheet({ sheet, lines }: { sheet: Disclosure; lines: OrderLineRequest[] }) {
  const { t } = useTranslation();
  const createMutation = useCreateFavoriteMutation(lines);
  return (
    <Sheet
      isOpen={sheet.isOpen}
      onClose={sheet.close}
      title={t('favorites.saveAs')}
      description={t('favorites.saveHint', { count: lines.length })}
    >
      <FavoriteNameForm initialName="" mutation={createMutation} onSaved={sheet.close} />
    </Sheet>
  );
}

export function RenameFavoriteSheet({ sheet, favorite }: { sheet: Disclosure; favorite: FavoriteResponse }) {
  const { t } = useTranslation();
  const renameMutation = useRenameFavoriteMutation(favorite.id);
  return (
    <Sheet isOpen={sheet.isOpen} onClose={sheet.close} title={t('favorites.renameTitle')}>
      <FavoriteNameForm initialName={favorite.name} mutation={renameMutation} onSaved={sheet.close} />
    </Sheet>
  );
}
