import { reportFormShape } from '@/lib/reportForm';
import { preference } from '../store';

/** The choices that the Reports screen was last left with, for one baby. */
export const rememberedForm = (babyId: string) => preference('reportForm', reportFormShape, babyId);
