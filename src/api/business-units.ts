import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FormSubmission } from '@/lib/form-submission';
import { useCurrentUser } from '@/stores/session-store';

import { type ActivationMutation, type AdminMutation, useAdminMutation } from './admin';
import { readBody } from './client';
import {
  type BusinessUnitCreateRequest,
  type BusinessUnitNode,
  type BusinessUnitResponse,
  createBusinessUnit,
  getBusinessUnit,
  getRegionOptions,
  listAdminBusinessUnits,
  type RegionOptions,
  updateBusinessUnit,
} from './generated';

/** The administrator's business unit and its descendants, in depth-first order. */
export function useBusinessUnitsQuery(): UseQueryResult<BusinessUnitNode[]> {
  return useQuery({
    queryKey: ['admin', 'business-units'],
    queryFn: ({ signal }) => readBody(listAdminBusinessUnits({ signal })),
    select: (page) => page.items,
  });
}

export function useBusinessUnitQuery(businessUnitId: string): UseQueryResult<BusinessUnitResponse> {
  return useQuery({
    queryKey: ['admin', 'business-unit', businessUnitId],
    queryFn: ({ signal }) =>
      readBody(getBusinessUnit({ path: { business_unit_id: businessUnitId }, signal })),
  });
}

/** The server names countries and currencies in the user's language. */
export function useRegionOptionsQuery(): UseQueryResult<RegionOptions> {
  return useQuery({
    queryKey: ['region-options', useCurrentUser().language],
    queryFn: ({ signal }) => readBody(getRegionOptions({ signal })),
    staleTime: Infinity,
  });
}

/** Creates a business unit when `businessUnitId` is undefined. */
export function useSaveBusinessUnitMutation(
  businessUnitId: string | undefined,
): AdminMutation<BusinessUnitResponse, FormSubmission<BusinessUnitCreateRequest>> {
  return useAdminMutation(({ values, changes }) =>
    businessUnitId
      ? updateBusinessUnit({ path: { business_unit_id: businessUnitId }, body: changes })
      : createBusinessUnit({ body: values }),
  );
}

export function useBusinessUnitActivationMutation(businessUnitId: string): ActivationMutation {
  return useAdminMutation((body) => updateBusinessUnit({ path: { business_unit_id: businessUnitId }, body }));
}
