/** @jsxImportSource preact */
import { ADVISOR_NAMES, type Advisor } from '@tercet/domain/advisors';
import clsx from 'clsx';
import type { JSX } from 'preact';
import { Icon } from './Icon';

export function AdvisorChips({ advisors }: { advisors: readonly Advisor[] }): JSX.Element {
  return (
    <ul class="chips">
      {advisors.map((advisor) => (
        <li class={clsx('tinted', advisor)}>
          <Icon name={advisor} />
          {ADVISOR_NAMES[advisor]}
        </li>
      ))}
    </ul>
  );
}
