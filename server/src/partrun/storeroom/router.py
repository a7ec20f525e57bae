from fastapi import APIRouter

from partrun.storeroom import count_router, lookup_router, movement_router, store_router, work_order_router

router = APIRouter(tags=["storeroom"])
router.include_router(count_router.router)
router.include_router(lookup_router.router)
router.include_router(movement_router.router)
router.include_router(store_router.router)
router.include_router(work_order_router.router)
