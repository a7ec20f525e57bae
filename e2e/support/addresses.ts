import { PORT_OFFSETS } from '../../dev/ports';

const FIRST_PORT = Number(process.env.PARTRUN_E2E_PORT ?? 9000);
const PORT_COUNT_PER_WORKER = 100;
// Playwright sets this variable in each worker process.
const WORKER_INDEX = Number(process.env.TEST_PARALLEL_INDEX ?? 0);

export const HOST = '127.0.0.1';
export const API_PORT = FIRST_PORT + WORKER_INDEX * PORT_COUNT_PER_WORKER;

export const API_URL = `http://${HOST}:${API_PORT}`;
export const APP_URL = `http://${HOST}:${API_PORT + PORT_OFFSETS.app}`;
export const INBOX_URL = `http://${HOST}:${API_PORT + PORT_OFFSETS.inbox}`;
export const SUPPLIER_URL = `http://${HOST}:${API_PORT + PORT_OFFSETS.supplier}`;
export const WORK_ORDER_URL = `http://${HOST}:${API_PORT + PORT_OFFSETS.workOrders}`;
