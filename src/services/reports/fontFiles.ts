/** The report's three typefaces, as base64 TrueType. A print engine can load no file, so they go into the markup. */
export interface ReportFonts {
  regular: string;
  bold: string;
  display: string;
}
