import type {
  ErrorCode,
  ErrorResponse,
  ItemResponse,
  OrderResponse,
  ProfileResponse,
  WorkOrderStatus,
} from '@/api/generated';
import type { Response } from 'express';

import { buildItem, buildProfile } from './records';

export interface ServerState {
  profile: ProfileResponse;
  items: ItemResponse[];
  orders: OrderResponse[];
  workOrderStatus: WorkOrderStatus;
}

export function createSeededState(): ServerState {
  return { profile: buildProfile(), items: [buildItem()], orders: [], workOrderStatus: 'open' };
}

export function buildPage<Item>(items: Item[]): { items: Item[]; nextCursor: null } {
  return { items, nextCursor: null };
}

export function sendError(response: Response, statusCode: number, code: ErrorCode, details = {}): void {
  response.status(statusCode).json({ code, message: code, details } satisfies ErrorResponse);
}
