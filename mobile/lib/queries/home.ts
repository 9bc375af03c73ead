import { api, type Attention, type StudentHome } from '@pondok/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMay } from '../store/account';
import { useReply } from './hooks';

export function useStudentHome(id: string): UseQueryResult<StudentHome> {
  return useReply(api.getStudentHome, { params: { id } });
}

export function useAttention(pollMs?: number): UseQueryResult<Attention> {
  return useReply(api.getAttention, {}, { enabled: useMay(api.getAttention), pollMs });
}
