import { useQuery } from '@tanstack/react-query';

import { loadErrorLog, setCrashReports } from '@/services/errorLog';

import { useWrite } from './queryClient';

export function useErrorLog() {
  const { data } = useQuery({ queryKey: ['settings', 'errorLog'], queryFn: loadErrorLog });
  return {
    isOn: data?.isOn ?? false,
    entries: data?.entries ?? [],
    setOn: useWrite(setCrashReports),
  };
}
