import { report, type NewReport, type TargetType } from '@swapshelf/contracts/moderation';
import { useMutation } from '@tanstack/react-query';
import { call } from './client';

export interface ReportTarget {
  type: TargetType;
  id: string;
}

export const useReport = ({ type, id }: ReportTarget) =>
  useMutation({
    mutationFn: (body: NewReport) => call(report[type], { params: { id }, body }),
    meta: { silent: true },
  });
