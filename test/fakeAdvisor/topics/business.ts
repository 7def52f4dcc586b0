import type { Topic } from './topic';

export const BUSINESS_TOPIC: Topic = {
  stakes: 'Your cash, your customers’ trust and where the team’s attention goes for the next year.',
  kind: 'facts',
  options: [
    'Run a 30-day trial with a few customers',
    'Hold off and strengthen what already sells',
    'Commit fully this quarter',
  ],
  angles: {
    gpt: {
      thesis: 'The best move is the one that removes your biggest constraint on growth.',
      paragraphs: [
        '**Find the bottleneck first.** A business is short of demand, capacity or cash, and rarely all three at once. Effort spent on the other two feels productive and changes nothing.',
        '**Define success before you start.** Agree on three things:',
        '- The one number that should move, and by how much\n- The most you will spend to find out\n- The date on which you continue or stop',
      ],
    },
    claude: {
      thesis: 'What customers have paid for is better evidence than what they say they want.',
      paragraphs: [
        '**Check where the pressure comes from.** A competitor’s announcement or one loud customer can make a choice feel urgent. Look at your last ten sales and your last five losses, and see whether they tell the same story.',
        '**Decide what kind of company you want.** Some paths commit you to a pace, and to people, that you can’t easily step back from. A result that looks good on paper is a poor one if you would hate running it.',
      ],
    },
    gemini: {
      thesis: 'Running out of cash is the one mistake you can’t correct later.',
      paragraphs: [
        '**Model the slow case**',
        '1. Assume it takes twice as long and brings in half as much.\n2. Count the months of cash left at the lowest point. Under six is too thin.\n3. List what you can’t undo, such as contracts, equity and public promises, and do those last.',
      ],
    },
  },
  costOfInaction:
    'Fixed costs keep running, and the team hedges between directions instead of finishing one.',
  rationale:
    'It comes down to learning what customers will pay for without putting your cash at risk. Set a budget and a review date now, so that results decide the next step.',
  agreed: [
    'Pick one number that will show within 90 days whether this is working.',
    'Keep at least six months of cash in the slow case.',
  ],
  reversalCondition:
    'Your best customers react differently from what you expect when you ask them.',
  primaryRisk: 'It takes twice as long as planned and distracts you from what pays the bills.',
  firstAction: 'Call five customers this week and ask what nearly stopped them from buying.',
  missingFacts: [
    'How many months of cash the business has',
    'How much revenue comes from your top three customers',
    'What you have already tested',
  ],
};
