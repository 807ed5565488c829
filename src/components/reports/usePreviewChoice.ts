import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useBaby } from '@/context/baby';
import type { ReportChoice } from '@/lib/report';

/** Hands a choice to the preview in memory. In the address, a parent's question would end up in history. */
export function usePreviewChoice() {
  const client = useQueryClient();
  const queryKey = ['previewChoice', useBaby().id];
  return {
    previewed: useQuery<ReportChoice>({ queryKey, queryFn: skipToken }).data,
    preview(choice: ReportChoice) {
      client.setQueryData(queryKey, choice);
      router.navigate('/report-preview');
    },
  };
}
