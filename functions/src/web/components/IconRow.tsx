/** @jsxImportSource preact */
import type { ComponentChildren, JSX } from 'preact';
import { Icon, type IconName } from './Icon';

interface IconRowProps {
  icon: IconName;
  color?: 'primary' | 'warning';
  title?: string;
  children: ComponentChildren;
}

/** A list item with a leading icon. */
export function IconRow({ icon, color = 'primary', title, children }: IconRowProps): JSX.Element {
  return (
    <li class="icon-row">
      <Icon name={icon} color={color} />
      <div>
        {title && <h3 class="text-paragraph strong">{title}</h3>}
        {children}
      </div>
    </li>
  );
}
