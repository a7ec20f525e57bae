import type {
  DashboardResponse,
  OrderRequest,
  OrderStatus,
  PendingOrder,
  WorkOrderCheck,
} from '@/api/generated';
import { Router } from 'express';

import { buildOrder, buildOrderLine, NO_PERMISSIONS } from './records';
import { buildPage, sendError, type ServerState } from './state';

const STATUS_BY_ACTION: Record<string, OrderStatus> = {
  approve: 'approved',
  reject: 'rejected',
  cancel: 'cancelled',
  'mark-ordered': 'ordered',
  receipts: 'delivered',
};

export function createOrderRoutes(state: ServerState): Router {
  const listPendingOrders = () => state.orders.filter((order) => order.status === 'pending_approval');
  const findOrder = (orderId: string) => state.orders.find(({ id }) => id === orderId);

  return Router()
    .get('/dashboard', (_request, response) => {
      const pendingCount = listPendingOrders().length;
      const incomingOrders = state.orders.filter((order) => order.permissions.canReceive);
      response.json({
        openOrderCount: pendingCount + incomingOrders.length,
        pendingApprovalCount: pendingCount,
        lowStockCount: 0,
        incomingOrders,
      } satisfies DashboardResponse);
    })
    .get('/me/recent-work-orders', (_request, response) => {
      const workOrderNumbers = new Set(state.orders.map((order) => order.workOrderNo));
      response.json(
        buildPage([...workOrderNumbers].map((workOrderNo) => ({ workOrderNo, description: null }))),
      );
    })
    .post('/work-orders/validate', ({ body }, response) => {
      response.json({
        workOrderNo: body.workOrderNo,
        status: state.workOrderStatus,
        description: null,
      } satisfies WorkOrderCheck);
    })
    .get('/approvals', (_request, response) => {
      const approvals = listPendingOrders().map((order) => ({
        ...order,
        stockHints: [],
        workOrderSpend: null,
      }));
      response.json(buildPage<PendingOrder>(approvals));
    })
    .get('/orders', (_request, response) => response.json(buildPage(state.orders)))
    .post('/orders', (request, response) => {
      if (state.workOrderStatus === 'pending') return sendError(response, 409, 'work_order_check_pending');
      const { workOrderNo, lines }: OrderRequest = request.body;
      const order = buildOrder({
        workOrderNo,
        lines: lines.map(({ qty, poUnitPrice }) => buildOrderLine({ qty, poUnitPrice })),
      });
      state.orders.unshift(order);
      response.status(201).json(order);
    })
    .get('/orders/:orderId', (request, response, next) => {
      const order = findOrder(request.params.orderId);
      return order ? response.json(order) : next();
    })
    .post('/orders/:orderId/:action', (request, response, next) => {
      const order = findOrder(request.params.orderId);
      const status = STATUS_BY_ACTION[request.params.action];
      return order && status
        ? response.json(Object.assign(order, { status, permissions: NO_PERMISSIONS }))
        : next();
    });
}
