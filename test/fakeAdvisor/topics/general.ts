import type { Topic } from './topic';

export const GENERAL_TOPIC: Topic = {
  stakes: 'Your time and attention, and how easily you can change course afterward.',
  kind: 'mixed',
  options: [
    'Try a small version first',
    'Wait a week and check the one fact you’re missing',
    'Go ahead now',
  ],
  angles: {
    gpt: {
      thesis: 'One or two things decide this, and the rest is noise.',
      paragraphs: [
        '**Skip the long list of pros and cons.** It makes ten small points look as heavy as one large one. Name what you most need from the result, and judge each path on that.',
        '**Then make it concrete.**',
        '- Write down what a good result looks like\n- Set a limit on the time and money you will put in\n- Take the first step within two days',
      ],
    },
    claude: {
      thesis: 'When a choice feels this close, what you value should settle it.',
      paragraphs: [
        '**Ask what you would tell a friend.** People see other people’s choices more clearly, because the fear of getting it wrong isn’t theirs. If your advice would come quickly, you probably have your answer.',
        '**Leave out what is already spent.** Time or money that you can’t get back is the same on every path. Only what happens from today should count.',
      ],
    },
    gemini: {
      thesis: 'How easily you can undo a choice should set how long you spend on it.',
      paragraphs: [
        '**Imagine that it went badly**',
        '1. Write down the most likely reason why.\n2. Check whether you can rule that out today with one call or one search.\n3. Work out what it would cost to change course. If that is small, stop researching.',
      ],
    },
  },
  costOfInaction:
    'The question keeps taking your attention, and your options narrow by themselves.',
  rationale:
    'More deliberation is unlikely to tell you as much as a first step will. Keep that step small enough to undo, and set a date to look at how it went.',
  agreed: [
    'Decide what matters most before you compare the details.',
    'Prefer a first step that you can take back.',
  ],
  reversalCondition: 'Changing your mind later turns out to be expensive or impossible.',
  primaryRisk: 'You are relying on an assumption that you haven’t checked.',
  firstAction: 'Name the one fact that could change your mind, and check it today.',
  missingFacts: ['What matters most to you here', 'When you need to decide'],
};
