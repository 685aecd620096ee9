import { useMutation } from '@tanstack/react-query';

import { createReport, type ReportRequest } from '@/api/generated';

export function useCreateReport() {
  return useMutation({ mutationFn: (body: ReportRequest) => createReport({ body }) });
}
