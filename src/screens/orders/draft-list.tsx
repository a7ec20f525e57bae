import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsRecheckingDrafts } from '@/api/drafts';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { isHeld } from '@/lib/saved-drafts';
import { presentToast } from '@/stores/active-toast';
import { removeDraft, useDraftsStore } from '@/stores/drafts-store';

import { DraftCard } from './draft-card';
import { DraftDetails } from './draft-details';

interface Selection {
  draftId: string;
  sheet: 'details' | 'discard';
}

/** The saved drafts whose work order number contains `searchText`. */
export function DraftList({ searchText }: { searchText: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savedDrafts = useDraftsStore((state) => state.savedDrafts);
  const isRechecking = useIsRecheckingDrafts();
  const [selection, setSelection] = useState<Selection | null>(null);
  const selectedDraft = savedDrafts.find(({ draft }) => draft.id === selection?.draftId);
  const openSheet = selectedDraft && selection?.sheet;
  const closeSheet = () => setSelection(null);

  function openCart(): void {
    closeSheet();
    navigation.navigate('Cart');
  }

  function discardDraft(): void {
    if (selection) removeDraft(selection.draftId);
    presentToast({ message: t('orders.drafts.discarded') });
  }

  return (
    <>
      {savedDrafts
        .filter(({ draft }) => draft.workOrderNo.toLowerCase().includes(searchText.toLowerCase()))
        .map((savedDraft) => (
          <DraftCard
            key={savedDraft.draft.id}
            savedDraft={savedDraft}
            onPress={() => setSelection({ draftId: savedDraft.draft.id, sheet: 'details' })}
          />
        ))}
      <Sheet
        isOpen={openSheet === 'details'}
        onClose={closeSheet}
        title={selectedDraft?.draft.workOrderNo || t('orders.statuses.draft')}
      >
        {selectedDraft && (
          <DraftDetails
            savedDraft={selectedDraft}
            onResumed={openCart}
            onDiscard={() => setSelection({ draftId: selectedDraft.draft.id, sheet: 'discard' })}
          />
        )}
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === 'discard'}
        onClose={closeSheet}
        title={t('orders.drafts.discardTitle')}
        description={t('orders.drafts.discardDescription')}
        cancelLabel={t('orders.drafts.keep')}
        confirmLabel={t('orders.drafts.discard')}
        isDestructive
        isPending={isRechecking && selectedDraft && isHeld(selectedDraft)}
        onConfirm={discardDraft}
      />
    </>
  );
}
