import type { CouncilInput } from '@tercet/domain/councilInput';
import { MAX_OPTION_LENGTH, MAX_QUESTION_LENGTH } from '@tercet/domain/limits';
import { buildCouncil } from '../../test/support/councilFixtures';

export interface ScreenshotSet {
  /** Under `screenshots/`. */
  directoryName: string;
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
  input: CouncilInput;
}

function fillToLength(text: string, length: number): string {
  return (
    Array.from(text.repeat(length))
      .slice(0, length - 1)
      .join('') + '?'
  );
}

const { question, options } = buildCouncil();

const LONGEST_INPUT: CouncilInput = {
  question: fillToLength(
    'Should I move? Donaudampfschifffahrtselektrizitätenhauptbetriebswerkbauunterbeamtengesellschaft 🙂 هل يجب أن أقبل عرض العمل في مدينة أخرى؟ 別の都市での仕事を受けるべきでしょうか。 ',
    MAX_QUESTION_LENGTH,
  ),
  options: [
    'Take the offer in Berlin and move in April, after the lease ends. ',
    'Unbroken',
    'البقاء في وظيفتي الحالية وطلب زيادة في الراتب ',
    '六月まで別の仕事を探し続ける。',
    'Travel for a year 🌍✈️🙂 ',
  ].map((option) => fillToLength(option, MAX_OPTION_LENGTH)),
};

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  input: { question, options },
};

export const SCREENSHOT_SETS: Record<string, ScreenshotSet> = {
  phone: { ...PHONE, directoryName: '' },
  small: {
    ...PHONE,
    directoryName: 'small',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  tablet: {
    ...PHONE,
    directoryName: 'tablet',
    viewport: { width: 1024, height: 1366 },
    insets: { top: 24, bottom: 20 },
  },
  long: { ...PHONE, directoryName: 'long', input: LONGEST_INPUT },
};
