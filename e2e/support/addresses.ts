import { PORT_OFFSETS } from '../../dev/ports';

export const API_PORT = Number(process.env.PARTRUN_E2E_PORT ?? 9000);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const APP_URL = `http://127.0.0.1:${API_PORT + PORT_OFFSETS.app}`;
export const INBOX_URL = `http://127.0.0.1:${API_PORT + PORT_OFFSETS.inbox}`;
export const SUPPLIER_URL = `http://127.0.0.1:${API_PORT + PORT_OFFSETS.supplier}`;
export const WORK_ORDER_URL = `http://127.0.0.1:${API_PORT + PORT_OFFSETS.workOrders}`;
