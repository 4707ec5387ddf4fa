import type { IssuedResetCode } from '@frp/core';
import { api } from './client';
import { useWrite, type Write } from './write';

export const DRIVERS = '/admin/drivers';
export const RESTAURANTS = '/admin/restaurants';
export const RESETS = '/admin/resets';
export const DELETIONS = '/admin/deletions';

export type PartnerPath = typeof DRIVERS | typeof RESTAURANTS;

export const useReview = (list: PartnerPath, verdict: 'approve' | 'suspend'): Write<string> =>
  useWrite([list], (id) => api.post(`${list}/${id}/${verdict}`));

export const useMakeResetCode = (): Write<string, IssuedResetCode> =>
  useWrite([RESETS], (id) => api.post<IssuedResetCode>(`${RESETS}/${id}/code`));
