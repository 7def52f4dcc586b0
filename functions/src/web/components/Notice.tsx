/** @jsxImportSource preact */
import clsx from 'clsx';
import type { ComponentChildren, JSX } from 'preact';
import { Icon, type IconName } from './Icon';

interface NoticeProps {
  icon: IconName;
  color: 'primary' | 'warning';
  children: ComponentChildren;
}

export function Notice({ icon, color, children }: NoticeProps): JSX.Element {
  return (
    <p class={clsx('notice text-small tinted', color)}>
      <Icon name={icon} />
      <span>{children}</span>
    </p>
  );
}
