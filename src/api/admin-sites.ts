import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FormSubmission } from '@/lib/form-submission';

import { type ActivationMutation, type AdminMutation, useAdminMutation } from './admin';
import { readBody } from './client';
import {
  type AdminSiteResponse,
  createSite,
  getAdminSite,
  listAdminSites,
  type ListAdminSitesData,
  type SiteCreateRequest,
  updateSite,
} from './generated';
import { type PagedQuery, usePagedQuery } from './paged-query';

export function useAdminSitesQuery(filters: ListAdminSitesData['query']): PagedQuery<AdminSiteResponse> {
  return usePagedQuery({
    queryKey: ['admin', 'sites', filters],
    fetchPage: (cursor, signal) => listAdminSites({ query: { ...filters, cursor }, signal }),
  });
}

export function useAdminSiteQuery(siteId: string): UseQueryResult<AdminSiteResponse> {
  return useQuery({
    queryKey: ['admin', 'site', siteId],
    queryFn: ({ signal }) => readBody(getAdminSite({ path: { site_id: siteId }, signal })),
  });
}

/** Creates a site when `siteId` is undefined. */
export function useSaveSiteMutation(
  siteId: string | undefined,
): AdminMutation<AdminSiteResponse, FormSubmission<SiteCreateRequest>> {
  return useAdminMutation(({ values, changes }) =>
    siteId ? updateSite({ path: { site_id: siteId }, body: changes }) : createSite({ body: values }),
  );
}

export function useSiteActivationMutation(siteId: string): ActivationMutation {
  return useAdminMutation((body) => updateSite({ path: { site_id: siteId }, body }));
}
