import { createContext } from 'react';
import { useRequired } from '@/context/required';
import type { Brief } from '../section';

interface Report extends Brief {
  /** The titles of what stands on each sheet. */
  titles: string[][];
}

export const ReportContext = createContext<Report | null>(null);

export const useReport = () => useRequired(ReportContext);

export const usePageNumber = (title: string) =>
  useReport().titles.findIndex((sheet) => sheet.includes(title)) + 1;
