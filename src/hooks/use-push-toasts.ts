import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxEntry } from '@/api/generated';
import { describeInboxEntry, getRefOrderNo } from '@/lib/inbox-entries';
import { useServices } from '@/providers/services-context';
import { presentToast, useActiveToast } from '@/stores/active-toast';
import { useSessionStore } from '@/stores/session-store';

import { useLocaleFormat } from './use-locale-format';
import { useOpenInboxEntry } from './use-open-inbox-entry';

/** Shows the latest push message as a toast. It waits for the active toast, which may hold an error or Undo. */
export function usePushToasts(): void {
  const { t } = useTranslation();
  const { push } = useServices();
  const localeFormat = useLocaleFormat();
  const openEntry = useOpenInboxEntry();

  const presentEntry = useEffectEvent((entry: InboxEntry) => {
    const { title } = describeInboxEntry(t, localeFormat, entry.payload);
    const refOrderNo = getRefOrderNo(entry);
    presentToast({
      tone: 'info',
      message: refOrderNo ? `${title}\n${refOrderNo}` : title,
      action: { label: t('inbox.view'), onPress: () => openEntry(entry) },
    });
  });

  useEffect(() => {
    let pendingEntry: InboxEntry | null = null;

    function presentPendingEntry(): void {
      const entry = pendingEntry;
      // Sign-out dismisses the active toast before this effect is cleaned up.
      if (!entry || useActiveToast.getState().toast || !useSessionStore.getState().token) return;
      pendingEntry = null;
      presentEntry(entry);
    }

    const unsubscribeFromToasts = useActiveToast.subscribe(presentPendingEntry);
    const unsubscribeFromPush = push.onMessage((entry) => {
      pendingEntry = entry;
      presentPendingEntry();
    });
    return () => {
      unsubscribeFromToasts();
      unsubscribeFromPush();
    };
  }, [push]);
}
