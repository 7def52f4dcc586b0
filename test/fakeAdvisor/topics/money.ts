import type { Topic } from './topic';

export const MONEY_TOPIC: Topic = {
  stakes:
    'How much room you have if your income drops, and what this money could become in ten years.',
  kind: 'facts',
  options: [
    'Commit part of the money now and review in six months',
    'Build six months of savings first',
    'Commit the full amount now',
  ],
  angles: {
    gpt: {
      thesis: 'The full cost over five years matters more than the monthly figure.',
      paragraphs: [
        '**Put every path on the same footing.** Use one time span, count after tax, and include what the money would have earned elsewhere. Fees and interest look small each month and decide the result over years.',
        '**Keep the order of priorities.** Whatever you choose comes after these:',
        '- Cash for three to six months of expenses\n- Any debt that costs more than about 7% a year\n- Any employer match on retirement savings',
      ],
    },
    claude: {
      thesis: 'The best plan is the one you will still follow in a bad year.',
      paragraphs: [
        '**Ask what the money is for.** Security, freedom and growth pull in different directions, and a spreadsheet can’t rank them for you. If two paths are close on paper, the one that lets you sleep is worth a small premium.',
        '**Distrust the urgency.** The feeling that you must act before prices or rates move is a forecast, and nobody makes those reliably. Choose something that still makes sense if the timing turns out to be poor.',
      ],
    },
    gemini: {
      thesis: 'Access to cash is worth more than a slightly better return.',
      paragraphs: [
        '**Stress-test it three ways**',
        '1. Your income stops for four months. Can you still pay every bill?\n2. Costs come in 20% above your estimate. What do you give up?\n3. You need the money back in two years. What does it cost to get out?',
      ],
    },
  },
  costOfInaction:
    'Idle cash loses a little to inflation every month, and any debt keeps charging interest while you think.',
  rationale:
    'The deciding test is whether the plan survives a bad year, not how it does in a good one. Set your emergency savings aside first and commit only what is left.',
  agreed: [
    'Keep three to six months of expenses within reach, whatever you choose.',
    'Compare total costs over several years, after fees and tax.',
  ],
  reversalCondition: 'You expect to need this money within two years.',
  primaryRisk: 'An unexpected bill forces you to undo the choice at the worst time.',
  firstAction: 'Tonight, write down the five-year cost of each option, fees included.',
  missingFacts: [
    'The interest rates on any debt you carry',
    'How steady your income is',
    'When you will need the money',
  ],
};
