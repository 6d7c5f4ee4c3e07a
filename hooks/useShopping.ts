import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  findByBarcode,
  findByName,
  type BarcodeFindings,
  type NameFindings,
} from '@/services/shopping/figures';

export function useBarcodeFindings(code: string): UseQueryResult<BarcodeFindings> {
  return useQuery({
    queryKey: ['items', 'barcode', code],
    queryFn: () => findByBarcode(code),
    structuralSharing: false,
  });
}

export function useNameFindings(search: string): UseQueryResult<NameFindings> {
  return useQuery({
    queryKey: ['items', 'name', search],
    queryFn: () => findByName(search),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}
