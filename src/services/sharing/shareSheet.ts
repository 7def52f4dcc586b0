export interface SharedFile {
  /** A local file. */
  uri: string;
  mimeType: string;
  /** The iOS Uniform Type Identifier. */
  uti: string;
}

/** The phone's share sheet. Each method resolves when the sheet closes, whether or not the user shared. */
export interface ShareSheet {
  shareLink: (url: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Writes `json` to a temporary file named `fileName`, and shares that. */
  shareJson: (fileName: string, json: string) => Promise<void>;
  /** Deletes the temporary files that `shareJson` wrote. */
  removeSharedJson: () => void;
}
