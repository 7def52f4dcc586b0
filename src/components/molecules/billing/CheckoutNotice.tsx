import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { IconName } from '../../../theme/icons';
import { Card } from '../../atoms/Card';
import { IconTextRow } from '../common/IconTextRow';

interface CheckoutNoticeProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the place of the price while nothing can be bought. */
export function CheckoutNotice({ icon, title, message }: CheckoutNoticeProps): ReactElement {
  useEffect(
    () => AccessibilityInfo.announceForAccessibility(`${title}. ${message}`),
    [title, message],
  );
  return (
    <Card>
      <IconTextRow icon={icon} tone="warning" title={title} description={message} />
    </Card>
  );
}
