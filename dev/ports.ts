/** Each dev server listens at a fixed offset from the API's port, PARTRUN_DEV_PORT. */
export const PORT_OFFSETS = { workOrders: 1, smtp: 2, inbox: 3, identityProvider: 4, supplier: 5, app: 81 };
