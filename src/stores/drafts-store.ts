import { MAX_DRAFTS_BYTES } from '@/constants/storage-limits';
import { ApiError } from '@/lib/api-error';
import { countJsonBytes } from '@/lib/byte-limit';
import type { Draft } from '@/lib/drafts';
import { createSavedDraft, type SavedDraft } from '@/lib/saved-drafts';

import { clearCart, useCartStore } from './cart-store';
import { createPerUserStore, flushStore } from './per-user-stores';

/** The drafts outside the cart, newest first. */
export const useDraftsStore = createPerUserStore<{ savedDrafts: SavedDraft[] }>('drafts', () => ({
  savedDrafts: [],
}));

function listOtherDrafts(draftId: string): SavedDraft[] {
  return useDraftsStore.getState().savedDrafts.filter(({ draft }) => draft.id !== draftId);
}

export function removeDraft(draftId: string): void {
  useDraftsStore.setState({ savedDrafts: listOtherDrafts(draftId) });
}

export function recordRefusal(draftId: string, { code, details }: ApiError): void {
  useDraftsStore.setState(({ savedDrafts }) => ({
    savedDrafts: savedDrafts.map((savedDraft) =>
      savedDraft.draft.id === draftId ? { ...savedDraft, refusal: { code, details } } : savedDraft,
    ),
  }));
}

/** Moves `cart` to the saved drafts. The cart is emptied only after the draft is on disk. */
export async function saveCartAsDraft(cart: Draft, refusal?: ApiError): Promise<void> {
  const savedDrafts = [createSavedDraft(cart, refusal), ...listOtherDrafts(cart.id)];
  const byteCount = countJsonBytes(savedDrafts);
  if (byteCount > MAX_DRAFTS_BYTES) {
    throw new ApiError('draft_limit_reached', `byteCount=${byteCount} exceeds ${MAX_DRAFTS_BYTES}`);
  }

  useDraftsStore.setState({ savedDrafts });
  try {
    await flushStore(useDraftsStore);
  } catch (error) {
    removeDraft(cart.id);
    throw error;
  }
  if (useCartStore.getState().id === cart.id) clearCart();
}

/** Moves `draft` to the cart, and saves a cart that has lines as a draft. The id, its Idempotency-Key, stays. */
export async function resumeDraft(draft: Draft): Promise<void> {
  const cart = useCartStore.getState();
  if (cart.lines.length > 0) await saveCartAsDraft(cart);
  useCartStore.setState(draft);
  await flushStore(useCartStore);
  removeDraft(draft.id);
}
