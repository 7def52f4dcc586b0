import type { CouncilInput } from '@tercet/domain/councilInput';
import type { IconName } from '../theme/icons';

export interface ExampleQuestion extends CouncilInput {
  topic: string;
  icon: IconName;
  summary: string;
}

export const EXAMPLE_QUESTIONS: ExampleQuestion[] = [
  {
    topic: 'Career',
    icon: 'briefcase-outline',
    summary: 'Take the offer or stay?',
    question:
      'I have an offer for 20% more at a smaller company. I like my team, but I’ve stopped learning. What should I do?',
    options: ['Take the offer', 'Stay and ask for a bigger role'],
  },
  {
    topic: 'Money',
    icon: 'wallet-outline',
    summary: 'Rent or buy this year?',
    question:
      'We’ve saved a 15% deposit, but we may move cities in four years. Should we buy a home this year?',
    options: ['Buy this year', 'Keep renting and invest the deposit'],
  },
  {
    topic: 'Business',
    icon: 'trending-up-outline',
    summary: 'Raise or bootstrap?',
    question:
      'My startup just broke even and grows 6% a month. A competitor raised money last week. How should we fund next year?',
    options: ['Raise a seed round', 'Keep bootstrapping', 'Take a small loan'],
  },
  {
    topic: 'Personal',
    icon: 'heart-outline',
    summary: 'Move closer to family?',
    question:
      'My parents are getting older and live five hours away. My friends and my job are here. Should I move closer to them?',
    options: [],
  },
];
