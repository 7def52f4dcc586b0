import type { Topic } from './topic';

export const PERSONAL_TOPIC: Topic = {
  stakes: 'Trust with someone who matters to you, and how you will feel about this in five years.',
  kind: 'taste',
  options: [
    'Talk it through together before you decide',
    'Give it one month, with a date to decide',
    'Decide now and explain your reasons',
  ],
  angles: {
    gpt: {
      thesis: 'A clear answer now is kinder than months of mixed signals.',
      paragraphs: [
        '**Separate the decision from the conversation.** Dreading how someone will react is a reason to prepare your words. It says little about which choice is right.',
        '**When you talk, keep it simple.**',
        '- Choose a private moment when nobody is tired or rushed\n- Say what you want in one sentence, without a list of grievances\n- Ask what they need, and let them answer fully',
      ],
    },
    claude: {
      thesis: 'Guilt and care feel alike, but only one of them is a good reason.',
      paragraphs: [
        '**Try removing the audience.** If nobody would be disappointed either way, which would you choose? That answer isn’t the whole decision, but it shows what you would be giving up, and unspoken sacrifices tend to come back as resentment.',
        '**You may be deciding for them.** It is easy to rehearse another person’s side so often that it feels like you have asked. People often mind different things from the ones we are protecting them from.',
      ],
    },
    gemini: {
      thesis: 'Go by the pattern of the past year, not by the past week.',
      paragraphs: [
        '**Look at it from three distances**',
        '1. In ten days, the discomfort will be most of what you notice.\n2. In ten months, you will be living with the routine it created.\n3. In ten years, what remains is whether you were honest and who is still close to you.',
      ],
    },
  },
  costOfInaction:
    'The other people involved will draw their own conclusions from your silence, and the conversation gets harder.',
  rationale:
    'No path here avoids all discomfort, so the test is which one you can stand behind in a few years. How you talk about it will matter as much as what you choose.',
  agreed: [
    'Ask the people involved instead of guessing what they feel.',
    'Avoiding an awkward conversation is not a good enough reason to choose.',
  ],
  reversalCondition: 'An honest conversation shows that you misread what they want.',
  primaryRisk: 'Something goes unsaid and turns into resentment.',
  firstAction: 'Write what you want in one sentence, then set a time this week to talk.',
  missingFacts: [
    'What the other person has actually said',
    'Whether this is new or a long pattern',
  ],
};
