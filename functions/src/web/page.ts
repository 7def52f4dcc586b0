import type { ComponentChildren } from 'preact';

export interface Page {
  /** The HTTP status; 200 when omitted. */
  status?: number;
  /** Fixed text, never a user's or a model's: chat apps keep link previews after a link is revoked. */
  title: string;
  isIndexable?: boolean;
  /** The CSS that only this page needs. */
  styles: string;
  /** Shown on the gradient, under the logo. */
  header?: ComponentChildren;
  /** A full-width strip under the header. */
  banner?: ComponentChildren;
  content: ComponentChildren;
  /** Docked at the bottom of the viewport. */
  actionBar?: ComponentChildren;
}
