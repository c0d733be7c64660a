/** What the viewer of each kind of file is given. */
export interface ViewerProps {
  uri: string;
  name: string;
  durationSec: number | null;
  /** The file cannot be shown. The parent says so in the viewer's place. */
  onError(): void;
  /** Opens a PDF or an image full screen. */
  onExpand?(): void;
}
