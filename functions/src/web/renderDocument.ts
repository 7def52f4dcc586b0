import type { VNode } from 'preact';
import { renderToString } from 'preact-render-to-string';

/** Preact escapes every text node and attribute value. */
export function renderDocument(document: VNode): string {
  return `<!doctype html>${renderToString(document)}`;
}
