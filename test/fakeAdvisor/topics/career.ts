import type { Topic } from './topic';

export const CAREER_TOPIC: Topic = {
  stakes: 'Your income, what you learn and who you work with for the next two or three years.',
  kind: 'mixed',
  options: [
    'Negotiate better terms before you commit',
    'Stay for six months and keep looking',
    'Make the move now',
  ],
  angles: {
    gpt: {
      thesis: 'What you learn in the next two years matters more than what you earn in them.',
      paragraphs: [
        '**Judge it by the job after this one.** Write the line that each path adds to your résumé. Scope, a good manager and skills that other employers pay for keep compounding long after a raise has been spent.',
        '**Use your leverage while you have it.** It is highest just before you commit, so settle these first:',
        '- Total pay, including bonus, pension and time off\n- Who you report to, and what you own in the first year\n- A date for your next review, in writing',
      ],
    },
    claude: {
      thesis: 'Be clear whether you are moving toward something or only away from something.',
      paragraphs: [
        '**Name the real problem.** If it is one manager or one bad quarter, it may pass without you doing anything drastic. If it is the work itself or a ceiling you have already hit, more money will quiet it for about six months.',
        '**Picture an ordinary Tuesday.** Titles and salaries are easy to compare, so they get too much weight. What you will live with is the commute, the meetings and the person who answers when you are stuck.',
      ],
    },
    gemini: {
      thesis: 'A career choice is only as safe as your way back from it.',
      paragraphs: [
        '**Three checks before you commit**',
        '1. Compare pay after tax, housing and travel, not the headline figure.\n2. Count the months you could cover with no income. Under three, favor certainty.\n3. Ask someone who left the team why they did. They can be franker than anyone still on it.',
      ],
    },
  },
  costOfInaction:
    'Openings close on someone else’s schedule, and you end up with the default without having chosen it.',
  rationale:
    'What counts is where each path leaves you in two years, more than what it pays next month. Settle the terms before you commit, while you still have leverage.',
  agreed: [
    'The day-to-day work and your manager matter more than the title.',
    'Get any promise about pay or scope in writing first.',
  ],
  reversalCondition: 'The people who know the team best tell you they wouldn’t choose it again.',
  primaryRisk: 'You fix the pay and keep the problem that made you ask.',
  firstAction: 'This week, talk to one person who made the same choice a year or two ago.',
  missingFacts: [
    'How many months of expenses you have saved',
    'What you want to be doing in five years',
    'When you have to give an answer',
  ],
};
