export interface NamedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  content: string | ArrayBuffer;
}
