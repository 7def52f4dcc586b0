import { formatLiveText } from './councilProgress';

describe('formatLiveText', () => {
  it('separates a heading from the list item after it', () => {
    expect(formatLiveText('**Three checks**\n\n1. Compare pay')).toBe('Three checks · Compare pay');
  });

  it('joins complete sentences with a space', () => {
    expect(formatLiveText('Take it.\n\n- Ask first.')).toBe('Take it. Ask first.');
  });

  it('adds no separator before the next line has arrived', () => {
    expect(formatLiveText('## Three checks\n\n')).toBe('Three checks');
  });
});
