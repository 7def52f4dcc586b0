/** @jsxImportSource preact */
import alertCircle from '@iconify-icons/ion/alert-circle';
import aperture from '@iconify-icons/ion/aperture-outline';
import checkmarkCircle from '@iconify-icons/ion/checkmark-circle';
import checkmark from '@iconify-icons/ion/checkmark-outline';
import cloudOffline from '@iconify-icons/ion/cloud-offline-outline';
import footsteps from '@iconify-icons/ion/footsteps-outline';
import gitBranch from '@iconify-icons/ion/git-branch-outline';
import helpCircle from '@iconify-icons/ion/help-circle-outline';
import informationCircle from '@iconify-icons/ion/information-circle-outline';
import people from '@iconify-icons/ion/people-outline';
import sparkles from '@iconify-icons/ion/sparkles-outline';
import sunny from '@iconify-icons/ion/sunny-outline';
import swapHorizontal from '@iconify-icons/ion/swap-horizontal-outline';
import time from '@iconify-icons/ion/time-outline';
import unlink from '@iconify-icons/ion/unlink-outline';
import warning from '@iconify-icons/ion/warning-outline';
import { ADVISORS } from '@tercet/domain/advisors';
import clsx from 'clsx';
import type { JSX } from 'preact';

const ICONS = {
  gpt: aperture,
  claude: sunny,
  gemini: sparkles,
  alertCircle,
  checkmark,
  checkmarkCircle,
  cloudOffline,
  footsteps,
  gitBranch,
  helpCircle,
  informationCircle,
  people,
  swapHorizontal,
  time,
  unlink,
  warning,
};

export type IconName = keyof typeof ICONS;

const VIEW_BOX = '0 0 512 512';

/** A verdict repeats these, so `IconSprite` defines them once. The other icons are inlined. */
const SPRITE_ICON_NAMES: IconName[] = [...ADVISORS, 'checkmark', 'checkmarkCircle', 'gitBranch'];

interface IconProps {
  name: IconName;
  color?: 'primary' | 'warning';
}

export function IconSprite(): JSX.Element {
  return (
    <svg class="visually-hidden" aria-hidden="true">
      {SPRITE_ICON_NAMES.map((name) => (
        <symbol
          id={name}
          viewBox={VIEW_BOX}
          dangerouslySetInnerHTML={{ __html: ICONS[name].body }}
        />
      ))}
    </svg>
  );
}

export function Icon({ name, color }: IconProps): JSX.Element {
  const attributes = { class: clsx('icon', color), 'aria-hidden': true };
  return SPRITE_ICON_NAMES.includes(name) ? (
    <svg {...attributes}>
      <use href={`#${name}`} />
    </svg>
  ) : (
    <svg
      {...attributes}
      viewBox={VIEW_BOX}
      dangerouslySetInnerHTML={{ __html: ICONS[name].body }}
    />
  );
}
