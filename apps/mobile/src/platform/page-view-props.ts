export interface PageViewProps {
  label: string;
  html: string;
  /** The width in the HTML's viewport tag. */
  layoutWidth: number;
}
