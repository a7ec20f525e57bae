import { StackActions, useNavigation } from '@react-navigation/native';

import type { InboxEntry } from '@/api/generated';
import { useMarkReadMutation } from '@/api/inbox';

/** Returns a function that marks an entry as read and opens its subject. */
export function useOpenInboxEntry(): (entry: InboxEntry) => void {
  const navigation = useNavigation();
  const markReadMutation = useMarkReadMutation();

  return ({ id, payload, unread }) => {
    if (unread) markReadMutation.mutate(id);

    if ('orderId' in payload) {
      // `navigate` would replace the params of an Order screen that is already on top.
      navigation.dispatch(StackActions.push('Order', { orderId: payload.orderId }));
    } else if (payload.kind === 'low_stock') {
      navigation.navigate('Replenishment', { storeId: payload.storeId ?? undefined });
    } else if (payload.kind === 'access_requested') {
      navigation.navigate('AccessRequests');
    }
  };
}
