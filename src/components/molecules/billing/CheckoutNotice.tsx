import type { ReactElement } from 'react';
import type { IconName } from '../../../theme/icons';
import { Card } from '../../atoms/Card';
import { useAnnouncement } from '../../atoms/useAnnouncement';
import { IconTextRow } from '../common/IconTextRow';

interface CheckoutNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the place of the price while nothing can be bought. */
export function CheckoutNotice({ icon, title, message }: CheckoutNoticeProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Card>
      <IconTextRow icon={icon} tone="warning" title={title} description={message} />
    </Card>
  );
}
