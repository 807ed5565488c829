import { Fragment, type ReactNode } from 'react';
import type { Quantity } from '@/lib/units';
import { useReport } from './context';

export const BLANK = '–';

/** Sets the 2 of SpO2 small. DM Sans has no subscript figures. */
export const typeset = (text: string): ReactNode =>
  text.includes('SpO2')
    ? text
        .split('SpO2')
        .flatMap((piece, index) => (index === 0 ? piece : ['SpO', <sub key={index}>2</sub>, piece]))
    : text;

/** Bold numbers with small units. */
export function Amount({ quantity, value }: { quantity: Quantity; value: number }) {
  return useReport()
    .format.parts(quantity, value)
    .map((part, index) => (
      <Fragment key={index}>
        <b>{part.value}</b>
        <i>{` ${part.unit} `}</i>
      </Fragment>
    ));
}
