import type { OrderEventResponse, OrderResponse, ReceiptResponse } from '@/api/generated';

/** Each receipt records exactly one receive event, and the server lists both oldest first. */
export function findEventReceipt(
  order: OrderResponse,
  event: OrderEventResponse,
): ReceiptResponse | undefined {
  const receiveEvents = order.events.filter(
    ({ action }) => action === 'receive_part' || action === 'receive_all',
  );
  return order.receipts[receiveEvents.indexOf(event)];
}

/** Lists the receipt's lines, one "2 × V-belt A42" per line of text. */
export function describeReceipt(order: OrderResponse, receipt: ReceiptResponse): string {
  const descriptions = new Map(order.lines.map((line) => [line.id, line.description]));
  return receipt.lines.map(({ qty, orderLineId }) => `${qty} × ${descriptions.get(orderLineId)}`).join('\n');
}
