/** @jsxImportSource preact */
import type { ComponentChildren, JSX } from 'preact';

interface SectionProps {
  title: string;
  children: ComponentChildren;
}

export function Section({ title, children }: SectionProps): JSX.Element {
  return (
    <section class="section">
      <h2 class="text-label secondary">{title}</h2>
      {children}
    </section>
  );
}
