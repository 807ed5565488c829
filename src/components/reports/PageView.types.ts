export interface PageViewProps {
  html: string;
  title: string;
  /** The sheet's own size in CSS pixels, and how much of that it is shown at. */
  sheet: { width: number; height: number };
  scale: number;
}
