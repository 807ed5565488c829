import { createContext } from 'react';
import { useRequired } from '@/context/required';
import type { Brief } from '../section';

interface Report extends Brief {
  /** Each sheet's title, in order. */
  titles: string[];
}

export const ReportContext = createContext<Report | null>(null);

export const useReport = () => useRequired(ReportContext);

export const usePageNumber = (title: string) => useReport().titles.indexOf(title) + 1;
