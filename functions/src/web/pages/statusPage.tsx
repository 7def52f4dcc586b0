/** @jsxImportSource preact */
import clsx from 'clsx';
import { Icon, type IconName } from '../components/Icon';
import type { Page } from '../page';
import { STATUS_STYLES } from '../styles/pageStyles';

interface StatusPageOptions {
  status: number;
  icon: IconName;
  title: string;
  text: string;
  link: { href: string; label: string };
}

/** A page that reports one outcome and offers the next step. */
export function buildStatusPage({ status, icon, title, text, link }: StatusPageOptions): Page {
  return {
    status,
    title,
    styles: STATUS_STYLES,
    content: (
      <div class="status centered">
        <div class={clsx('status-icon tinted', status === 200 ? 'primary' : 'warning')}>
          <Icon name={icon} />
        </div>
        <h1 class="text-title">{title}</h1>
        <p class="secondary">{text}</p>
        <a class="button" href={link.href}>
          {link.label}
        </a>
      </div>
    ),
  };
}
