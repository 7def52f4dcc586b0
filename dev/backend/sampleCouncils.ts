import type { CouncilInput } from '@tercet/domain/councilInput';
import type { FakeScript } from '../../test/FakeAdvisorClient';

export interface SampleCouncil extends CouncilInput {
  ageDays: number;
  script?: FakeScript;
  /** Adds a decision record whose review is due after 30 days. */
  chosenOption?: string;
}

export const SAMPLE_COUNCILS: SampleCouncil[] = [
  {
    question: 'Pay off the car loan early, or invest the bonus?',
    options: ['Pay off the loan', 'Invest the bonus'],
    ageDays: 1,
  },
  {
    question: 'Should we raise prices before the spring launch?',
    options: ['Raise by 8%', 'Keep prices', 'Raise for new customers only'],
    ageDays: 4,
  },
  {
    question: 'Which of the three flats should we rent?',
    options: ['Canal Street', 'The one by the park', 'The cheaper one near work'],
    ageDays: 8,
    script: { gemini: { fault: 'http_503' } },
  },
  { question: 'Is a master’s degree worth two years off work?', options: [], ageDays: 15 },
  {
    question: 'Should I sell the shares that vest next month?',
    options: ['Sell them all', 'Sell half', 'Hold'],
    ageDays: 22,
    script: { gpt: { fault: 'http_503' }, claude: { fault: 'http_529' } },
  },
  {
    question: 'Should I tell my co-founder that I want to step back?',
    options: ['Tell her this month', 'Wait until after the launch'],
    ageDays: 34,
    chosenOption: 'Tell her this month',
  },
  { question: 'Should I leave my job to open a café with my sister?', options: [], ageDays: 70 },
];
