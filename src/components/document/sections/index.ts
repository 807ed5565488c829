import type { ReportSection } from '@/lib/records';
import type { Section } from '../section';
import { feeding } from './feeding';
import { growth } from './growth';
import { sleep } from './sleep';
import { vitals } from './vitals';

export const SECTIONS: Record<ReportSection, Section> = { growth, feeding, sleep, vitals };
