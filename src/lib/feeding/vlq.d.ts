// The package ships these types, but its "exports" hide them.
declare module 'vlq' {
  export function encode(value: number | number[]): string;
  export function decode(text: string): number[];
}
