/** Plain text that the app and the public web pages both show. */
export interface LegalDocument {
  title: string;
  introduction: string;
  sections: LegalSection[];
}

export interface LegalSection {
  heading: string;
  paragraphs: string[];
}
